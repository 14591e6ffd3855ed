/**
 * Returns the server side of PushGateway. No provider has been chosen, so `send(userId, payload)`
 * delivers nothing; docs/deployment.md describes how to connect one.
 */
export function createPushGateway() {
  return { async send() {} };
}
