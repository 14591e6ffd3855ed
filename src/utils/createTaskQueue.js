/** Returns a function that runs asynchronous tasks one at a time, in call order. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return async function runTask(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the next task runs regardless.
    lastTask = result.catch(() => {});
    return result;
  };
}
