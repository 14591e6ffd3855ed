import { addDays, getInstant, getLocalDate } from '@dosewave/domain';
import { act, screen } from '@testing-library/react-native';
import { buildProfile, TIME_ZONE } from '../factories/records.js';
import { DRUG_A } from '../factories/simulation.js';
import {
  createAdmin,
  createAuthUser,
  createEmail,
  createPatient,
} from '../support/emulatorAccounts.js';
import { createLinkedAccounts, listMail } from '../support/emulatorCareLinks.js';
import { publishFixtureCatalog } from '../support/emulatorCatalog.js';
import { queryDocuments } from '../support/emulatorDocuments.js';
import { renderApp } from '../support/renderApp.js';
import { renderEmulatorApp } from '../support/renderEmulatorApp.js';
import { enterText, pickDrug, pressButton, selectOption } from '../support/screenActions.js';

// expo-router has one navigation queue, so a phone that navigates is mounted alone. Where one phone
// must see another's action live, the acting one is mounted last: only it is Testing Library's
// `screen`, and so only it receives events.

beforeAll(() => publishFixtureCatalog());

/** Lets queued navigation finish, so that the next phone does not receive it. */
const flushNavigation = () => act(async () => {});

async function closeApp(phone) {
  await flushNavigation();
  phone.unmount();
}

async function inviteProfessional(hcpEmail) {
  const account = await createPatient({ profile: buildProfile() });
  const phone = await renderEmulatorApp({ account, url: '/sharing' });
  await pressButton('Invite a professional');
  await enterText('Their email', hcpEmail);
  await pressButton('Send invitation');
  await screen.findByText('Invitation sent');
  await closeApp(phone);
  return phone.services;
}

async function signUpProfessional(email) {
  const phone = await renderEmulatorApp({ account: await createAuthUser({ email }) });
  await pressButton('I understand and accept');
  await selectOption(/^Professional/);
  await enterText('Your name', 'Professional B');
  await enterText('Licence number', 'TEST-0002');
  await enterText('Specialty', 'Cardiology');
  await pressButton('Continue');
  await screen.findByText('We are checking your licence');
  await closeApp(phone);
  return phone.services;
}

async function verifyProfessional(email) {
  const phone = await renderEmulatorApp({ account: await createAdmin() });
  await enterText('Name, email or licence', email);
  await pressButton(/Professional B/);
  await pressButton('Verify');
  await screen.findByText('Professional B is verified');
  await closeApp(phone);
}

it('check 8: a verified professional lists the patient who invited them, until revoked', async () => {
  const hcpEmail = createEmail();
  const patientServices = await inviteProfessional(hcpEmail);
  expect(await listMail(hcpEmail)).toHaveLength(1);
  const hcpServices = await signUpProfessional(hcpEmail);
  await verifyProfessional(hcpEmail);

  const hcpPhone = await renderApp({ services: hcpServices, url: '/hcp-status' });
  expect(await hcpPhone.findByText('Patient A')).toBeOnTheScreen();
  await flushNavigation();

  await renderApp({ services: patientServices, url: '/sharing' });
  await pressButton(/^Professional B. Active/);
  await pressButton('Revoke access');

  await hcpPhone.findByText('No patients yet');
  expect(hcpPhone.queryByText('Patient A')).toBeNull();
});

// benchmarks/professionals.emulator.benchmark.js measures the latency.
it('check 9: a danger intake reaches the open Mirror view', async () => {
  const { patient, hcp } = await createLinkedAccounts();
  const hcpPhone = await renderEmulatorApp({
    account: hcp,
    url: `/hcp/mirror?patientId=${patient.uid}`,
  });
  await hcpPhone.findByText('Prescribe');
  await renderEmulatorApp({ account: patient, url: `/simulate?drugId=${DRUG_A}` });
  await enterText('Dose', '1600');
  await screen.findByText('Danger: Over the daily limit');

  await pressButton('Record as taken');

  expect(await hcpPhone.findAllByLabelText(/^Danger: Over the daily limit/)).toHaveLength(1);
});

it('check 10: a prescribed plan is proposed until accepted, and then fills the Agenda', async () => {
  const { patient, hcp } = await createLinkedAccounts();
  const listPlans = () => queryDocuments('plans', { userId: patient.uid });
  const hcpPhone = await renderEmulatorApp({
    account: hcp,
    url: `/hcp/mirror?patientId=${patient.uid}`,
  });
  await pressButton('Prescribe');
  await pressButton(/Choose a medicine/);
  await pickDrug('Drug A');
  await pressButton('Review proposal');
  await pressButton('Send proposal');
  await screen.findByText(/^Proposal sent/);
  await closeApp(hcpPhone);

  // The server starts the plan at the real time, so only tomorrow is sure to have its 08:00 dose.
  const date = addDays(getLocalDate(Date.now(), TIME_ZONE), 1);
  const now = getInstant({ date, time: '06:00', timeZone: TIME_ZONE });
  await renderEmulatorApp({ account: patient, url: '/home', now });
  await pressButton(/Proposed by Professional A/);
  expect(await screen.findByText('Proposed')).toBeOnTheScreen();
  expect(await listPlans()).toMatchObject([{ status: 'proposed' }]);

  await pressButton('Accept');
  await pressButton('Open the agenda');

  expect(await listPlans()).toMatchObject([{ status: 'active', prescribedBy: hcp.uid }]);
  expect(await screen.findByRole('heading', { name: 'Morning' })).toBeOnTheScreen();
  expect(screen.getByText('Drug A 400 mg')).toBeOnTheScreen();
});
