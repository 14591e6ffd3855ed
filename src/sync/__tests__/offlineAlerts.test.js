import { deriveAlerts, expandPlans, isAlertOpen, mergeAlerts } from '@dosewave/domain';

import { getParisAt } from '../../../test/factories/instants.js';
import { buildOccurrenceIntake, buildPlan, buildProfile } from '../../../test/factories/records.js';
import { createSetWrite, startTwoPhones } from '../../../test/support/testPhone.js';

jest.useFakeTimers();

const startAt = getParisAt('02-01 00:00');
const plannedAt = getParisAt('02-01 08:00');
const reconnectedAt = getParisAt('02-01 11:00');

// Two doses of 800 mg would exceed Drug A's daily limit of 1,200 mg.
const plans = [buildPlan({ doseMg: 800, startDate: '2027-02-01' })];
const [occurrence] = expandPlans({ plans, startAt, endAt: reconnectedAt });
const takeWrite = createSetWrite('intakes', buildOccurrenceIntake(occurrence));

const startPhones = () =>
  startTwoPhones({ now: plannedAt, records: { profiles: [buildProfile()], plans } });

function getOpenAlerts(phone) {
  const { catalog } = phone.client.catalogStore.getState();
  const records = { ...phone.getPatient(), catalog, startAt, now: reconnectedAt };
  return mergeAlerts({
    ...records,
    storedAlerts: records.alerts,
    derivedAlerts: deriveAlerts(records),
  }).filter(isAlertOpen);
}

it('raises no alert for one dose marked twice on one phone and once on another', async () => {
  const phones = await startPhones();
  for (const phone of phones) await phone.setOnline(false);
  for (const phone of [phones[0], ...phones]) await phone.write(takeWrite);

  for (const phone of phones) await phone.setOnline(true);

  expect(phones.map(getOpenAlerts)).toEqual([[], []]);
});

it("never shows the server's missed alert for a dose that was marked offline", async () => {
  const [phone, otherPhone] = await startPhones();
  await phone.setOnline(false);
  await phone.write(takeWrite);
  const missedAlert = getOpenAlerts(otherPhone).find((alert) => alert.kind === 'missed');
  phone.server.writeDocuments('alerts', [{ ...missedAlert, updatedAt: reconnectedAt }]);
  const shownAlerts = getOpenAlerts(phone);
  phone.client.patientSource.store.subscribe(() => shownAlerts.push(...getOpenAlerts(phone)));

  await phone.setOnline(true);

  expect(phone.getPatient().alerts).toMatchObject([{ kind: 'missed' }]);
  expect(shownAlerts).toEqual([]);
});
