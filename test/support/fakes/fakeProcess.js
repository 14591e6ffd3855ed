const IO_SERVICE_NAMES = ['auth', 'database', 'network', 'secureStorage', 'storage'];

/**
 * Wraps `services` for one run of the app. After `kill`, no call starts, returns or notifies, as
 * when the OS ends the process. Each asynchronous call has two steps: its request and its response.
 */
export function createFakeProcess(services) {
  let remainingStepCount = Infinity;
  const isAlive = () => remainingStepCount >= 0;

  function takeStep() {
    remainingStepCount -= 1;
    return isAlive() ? Promise.resolve() : new Promise(() => {});
  }

  const wrapListener = (listener) => (value) => isAlive() && listener(value);

  function wrapMethod(name, method) {
    if (name === 'getAccount' || typeof method !== 'function') return method;
    if (name === 'watchAccount' || name === 'watchConnectivity') {
      return (listener) => method(wrapListener(listener));
    }
    if (name.startsWith('watch')) {
      return (target, { onChange, onError }) =>
        method(target, { onChange: wrapListener(onChange), onError: wrapListener(onError) });
    }
    return (...args) =>
      takeStep()
        .then(() => method(...args))
        .finally(takeStep);
  }

  const wrapService = (service) =>
    Object.fromEntries(
      Object.entries(service).map(([name, method]) => [name, wrapMethod(name, method)]),
    );

  return {
    services: {
      ...services,
      ...Object.fromEntries(IO_SERVICE_NAMES.map((name) => [name, wrapService(services[name])])),
    },
    isAlive,
    /** Lets `stepCount` more steps run. */
    killAfter(stepCount) {
      remainingStepCount = stepCount;
    },
    kill() {
      remainingStepCount = -1;
    },
  };
}
