import { HttpsError } from 'firebase-functions/https';

/** Returns `error` with its type, code and stack but not its message, which can quote health data. */
function redactError(error) {
  const redactedError = new Error(`${error.name} with code ${error.code}`);
  const frames = error.stack.split('\n').filter((line) => line.startsWith('    at '));
  redactedError.stack = [String(redactedError), ...frames].join('\n');
  return redactedError;
}

/** Returns `handler` bound to `context`. The platform logs what it throws, so that is redacted. */
export function bindHandler(context, handler) {
  return async (argument) => {
    try {
      return await handler(context, argument);
    } catch (error) {
      throw error instanceof HttpsError ? error : redactError(error);
    }
  };
}

/** Awaits all `promises` and logs each failure, so that one account cannot block a scheduled run. */
export async function logFailures({ logger }, promises) {
  for (const result of await Promise.allSettled(promises)) {
    if (result.status === 'rejected') logger.error(redactError(result.reason));
  }
}
