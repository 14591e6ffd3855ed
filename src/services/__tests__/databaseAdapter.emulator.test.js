import { FirebaseError } from 'firebase/app';

import { createEmulatorServices } from '../../../test/support/createEmulatorServices.js';

let services;

beforeEach(() => {
  services = createEmulatorServices();
});
afterEach(() => services.dispose());

const createError = (code) => new FirebaseError(code, `Simulated ${code}`);

it('rejects a transaction whose token refresh fails', async () => {
  const error = createError('auth/network-request-failed');

  await expect(services.database.runTransaction(() => Promise.reject(error))).rejects.toBe(error);
});

it('runs a transaction again after a conflict', async () => {
  const update = jest.fn().mockRejectedValueOnce(createError('aborted')).mockResolvedValue('saved');

  await expect(services.database.runTransaction(update)).resolves.toBe('saved');
});

it('rejects a transaction after five conflicts', async () => {
  const update = jest.fn().mockRejectedValue(createError('aborted'));

  await expect(services.database.runTransaction(update)).rejects.toMatchObject({ code: 'aborted' });
  expect(update).toHaveBeenCalledTimes(5);
});
