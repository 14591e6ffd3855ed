import { createTestServices } from './createTestServices.js';
import { createFakeProcess } from './fakes/fakeProcess.js';
import { flushPromises, startClient } from './testClient.js';

export const createSetWrite = (collection, record) => ({
  type: 'set',
  collection,
  id: record.id,
  data: record,
});

export const createDeleteWrite = (collection, { id }) => ({ type: 'delete', collection, id });

/**
 * Starts the app without its screens on in-memory services; the options are those of
 * `createTestServices`. Each action resolves once the phone and the server are idle. Use it with
 * fake timers: a phone is never stopped, and so leaves its retry timers behind.
 */
export async function startPhone(options) {
  const services = createTestServices(options);
  const phone = {
    services,
    server: services.server,
    getPatient: () => phone.client.patientSource.store.getState(),
    getSession: () => phone.client.sessionStore.getState(),

    async write(...writes) {
      await phone.client.enqueueWrite(writes);
      await flushPromises();
    },

    async setOnline(isOnline) {
      services.network.setOnline(isOnline);
      await flushPromises();
    },

    async signIn(account) {
      await services.auth.signIn(account);
      await flushPromises();
    },

    /** Kills the app and opens it again. */
    async restart() {
      phone.process?.kill();
      phone.process = createFakeProcess(services);
      phone.client = await startClient(phone.process.services);
    },
  };

  services.network.setOnline(options?.isOnline ?? true);
  await phone.restart();
  return phone;
}

/** Starts two phones on one account. */
export async function startTwoPhones(options) {
  const firstPhone = await startPhone(options);
  return [firstPhone, await startPhone({ now: options?.now, server: firstPhone.server })];
}
