/** The phone's side of PushGateway. It receives nothing until a push provider is chosen. */
export const pushGateway = {
  /** Resolves to this installation's push token, or to null if there is none. */
  register: async () => null,

  /** Calls a listener with the payload of each push that the user opens; returns its unsubscribe. */
  onMessage: () => () => {},
};
