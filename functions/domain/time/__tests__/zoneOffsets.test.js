import { getInstant } from '../localTime.js';

const { formatToParts } = Intl.DateTimeFormat.prototype;

/** Splits a zone name such as "GMT+1" as Hermes does in PlatformIntlApple.mm. */
function splitZoneName(part) {
  const match = part.type === 'timeZoneName' && part.value.match(/^GMT([+-])(\d+)/);
  if (!match) return [part];
  return [
    { type: 'timeZoneName', value: 'GMT' },
    { type: 'literal', value: match[1] },
    { type: 'minute', value: match[2] },
  ];
}

describe("with iOS's formatToParts", () => {
  beforeEach(() => {
    jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockImplementation(function (at) {
      return formatToParts.call(this, at).flatMap(splitZoneName);
    });
  });
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['2027-01-11', 'Europe/Paris', '2027-01-11T07:00:00Z'],
    ['2027-03-27', 'Europe/Paris', '2027-03-27T07:00:00Z'],
    ['2027-03-28', 'Europe/Paris', '2027-03-28T06:00:00Z'],
    ['2027-01-11', 'Asia/Kolkata', '2027-01-11T02:30:00Z'],
  ])('converts 08:00 on %s in %s to %s', (date, timeZone, expected) => {
    expect(new Date(getInstant({ date, time: '08:00', timeZone }))).toEqual(new Date(expected));
  });
});
