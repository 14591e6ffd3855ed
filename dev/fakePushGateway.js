/**
 * Returns an in-memory PushGateway for the app and the functions. `sentMessages` records each
 * `send`, and `deliver(payload)` calls the `onMessage` listeners as an incoming push would.
 */
export function createFakePushGateway() {
  const listeners = new Set();
  const sentMessages = [];

  return {
    sentMessages,
    async register() {
      return 'fake-push-token';
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    async send(userId, payload) {
      sentMessages.push({ userId, payload });
    },
    deliver(payload) {
      listeners.forEach((listener) => listener(payload));
    },
  };
}
