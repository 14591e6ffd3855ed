import { ImportError } from './ImportError.js';

const MAX_ATTEMPT_COUNT = 4;
const REQUEST_TIMEOUT_MS = 20_000;

/** Delays of 5, 15 and 45 s together outlast openFDA's one-minute rate window. */
const FIRST_RETRY_DELAY_MS = 5000;
const BACKOFF_FACTOR = 3;

/** A longer `Retry-After` means that the daily quota is used up, and a step cannot wait for that. */
const MAX_RETRY_DELAY_MS = 60_000;

/** Returns `{ status, headers, text }`. `status` is null after a network error or a timeout. */
async function sendRequest(url, apiKey) {
  try {
    // As the Basic auth user name, the key is in no URL, and so in no link, error or access log.
    const response = await fetch(url, {
      headers: { authorization: `Basic ${btoa(`${apiKey}:`)}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return { status: response.status, headers: response.headers, text: await response.text() };
  } catch {
    return { status: null, headers: new Headers(), text: '' };
  }
}

function getFailureReason(status) {
  if (status === null || status >= 500) return 'unavailable';
  if (status === 429) return 'rateLimited';
  return status === 401 || status === 403 ? 'keyRefused' : 'invalidResponse';
}

function getRetryDelayMs({ headers }, attemptCount) {
  const retryAfterMs = Number(headers.get('retry-after')) * 1000;
  return retryAfterMs || FIRST_RETRY_DELAY_MS * BACKOFF_FACTOR ** (attemptCount - 1);
}

/**
 * Returns the response to `url` if its status is 200 or 404. Retries a 429, a 5xx and a network
 * error, and throws an ImportError for any other status or after the last attempt.
 */
export async function requestOpenFda({ url, apiKey, sleep }) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const response = await sendRequest(url, apiKey);
    if (response.status === 200 || response.status === 404) return response;

    const reason = getFailureReason(response.status);
    const delayMs = getRetryDelayMs(response, attemptCount);
    const isTransient = reason === 'unavailable' || reason === 'rateLimited';
    if (!isTransient || attemptCount === MAX_ATTEMPT_COUNT || delayMs > MAX_RETRY_DELAY_MS) {
      throw new ImportError(reason, { httpStatus: response.status });
    }
    await sleep(delayMs);
  }
}
