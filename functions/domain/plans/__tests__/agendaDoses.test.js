import { getParisAt } from '../../../../test/factories/instants.js';
import { buildOccurrenceIntake, buildPlan } from '../../../../test/factories/records.js';
import { endPlan, expandPlan, getAgendaDoses } from '../index.js';

const range = { startAt: getParisAt('01-12 00:00'), endAt: getParisAt('01-13 00:00') };
const plan = buildPlan({ timesOfDay: ['08:00', '13:00'] });
const [morningDose] = expandPlan({ plan, ...range });

function getStatuses(time, options) {
  const now = getParisAt(`01-12 ${time}`);
  return getAgendaDoses({ plans: [plan], intakes: [], ...range, now, ...options }).map(
    (dose) => dose.status,
  );
}

describe('getAgendaDoses', () => {
  it.each([
    ['07:59', 'planned'],
    ['08:00', 'due'],
    ['09:00', 'due'],
    ['09:01', 'missed'],
  ])('shows an unmarked 08:00 dose at %s as %s', (time, expected) => {
    expect(getStatuses(time)[0]).toBe(expected);
  });

  it.each([
    ['09:04', 'snoozed'],
    ['09:05', 'due'],
    ['09:15', 'due'],
    ['09:16', 'missed'],
  ])('shows a dose snoozed at 08:55 at %s as %s', (time, expected) => {
    const snooze = { status: 'snoozed', snoozedUntil: getParisAt('01-12 09:05') };
    expect(getStatuses(time, { intakes: [buildOccurrenceIntake(morningDose, snooze)] })[0]).toBe(
      expected,
    );
  });

  it('applies a late answer to its own dose, not to the nearest one', () => {
    const intakes = [buildOccurrenceIntake(morningDose, { at: getParisAt('01-12 11:45') })];
    expect(getStatuses('11:45', { intakes })).toEqual(['taken', 'planned']);
  });

  it('does not show a skipped dose as missed', () => {
    const intakes = [buildOccurrenceIntake(morningDose, { status: 'skipped' })];
    expect(getStatuses('11:00', { intakes })[0]).toBe('skipped');
  });

  it('shows nothing as missed until the history has loaded', () => {
    expect(getStatuses('18:00', { isHistoryComplete: false })).toEqual(['planned', 'planned']);
  });

  it('withdraws the dose that was due when its plan was stopped', () => {
    const plans = endPlan({
      plans: [plan],
      seriesId: plan.seriesId,
      now: getParisAt('01-12 08:05'),
    });
    expect(getStatuses('11:00', { plans })).toEqual([]);
  });

  it('keeps a dose that was missed before its plan was stopped', () => {
    const plans = endPlan({
      plans: [plan],
      seriesId: plan.seriesId,
      now: getParisAt('01-12 10:00'),
    });
    expect(getStatuses('11:00', { plans })).toEqual(['missed']);
  });
});
