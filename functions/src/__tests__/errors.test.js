import { inspect } from 'node:util';
import { createCallError } from '../support/callable.js';
import { bindHandler, logFailures } from '../support/errors.js';

const SENSITIVE_ERROR = new RangeError('doseMg of warfarin-5mg-tablet must be finite');

it('removes the message of an unexpected error before the platform logs it', async () => {
  const handler = bindHandler({}, () => Promise.reject(SENSITIVE_ERROR));

  const loggedText = await handler().catch(inspect);

  expect(loggedText).toContain('RangeError');
  expect(loggedText).not.toContain('warfarin');
});

it('passes the refusal of a call on to the caller', async () => {
  const refusal = createCallError('permission-denied', 'wrongRole', 'Wrong role');

  await expect(bindHandler({}, () => Promise.reject(refusal))()).rejects.toBe(refusal);
});

it('logs a failed item of a scheduled run without its message', async () => {
  const logger = { error: jest.fn() };

  await logFailures({ logger }, [Promise.reject(SENSITIVE_ERROR), Promise.resolve()]);

  expect(logger.error).toHaveBeenCalledTimes(1);
  expect(inspect(logger.error.mock.calls)).not.toContain('warfarin');
});
