const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/**
 * Runs an idempotent asynchronous `task` on request, never twice at once, and repeats it with
 * exponential backoff while it rejects. A request during a run causes one more run after it.
 */
export function createRetryingTask(task) {
  let delayMs = INITIAL_DELAY_MS;
  let timer = null;
  let isRunning = false;
  let isRequested = false;
  let isStopped = false;

  function scheduleRetry() {
    if (isStopped) return;
    timer = setTimeout(run, delayMs);
    delayMs = Math.min(2 * delayMs, MAX_DELAY_MS);
  }

  async function run() {
    isRequested = true;
    if (isRunning) return;

    isRunning = true;
    while (isRequested && !isStopped) {
      isRequested = false;
      clearTimeout(timer);
      try {
        await task();
        delayMs = INITIAL_DELAY_MS;
      } catch {
        scheduleRetry();
      }
    }
    isRunning = false;
  }

  function stop() {
    isStopped = true;
    clearTimeout(timer);
  }

  return { run, stop };
}

/**
 * Keeps a database listener open. Firestore reconnects by itself, but an error such as a token
 * with outdated claims ends a listener, so it is then reopened with a new token after a backoff.
 *
 * @param {(observer: { onChange, onError }) => () => void} options.subscribe Opens the listener.
 * @param {Function} options.onChange May be asynchronous; a rejection also reopens the listener.
 * @returns {() => void} A function that unsubscribes.
 */
export function watchWithRetry({ auth, subscribe, onChange }) {
  let unsubscribe = null;
  let isStopped = false;

  const listenerTask = createRetryingTask(async () => {
    if (unsubscribe && auth.getAccount()) await auth.refreshToken();
    unsubscribe?.();
    if (isStopped) return;

    await new Promise((_resolve, onError) => {
      unsubscribe = subscribe({
        onChange: (result) => Promise.resolve(onChange(result)).catch(onError),
        onError,
      });
    });
  });
  listenerTask.run();

  return () => {
    isStopped = true;
    listenerTask.stop();
    unsubscribe?.();
  };
}
