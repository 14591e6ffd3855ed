import { startLabelServer } from '../../dev/labelServer/startLabelServer.js';
import { createLabelSource } from '../../functions/src/labelImport/createLabelSource.js';

export const API_KEY = 'test-api-key';

/**
 * Returns `serveRecords(records)`, which starts a label server for the current test. Its result has
 * a real `labelSource` that does not wait between attempts, and the mocks `sleep` and `intercept`.
 */
export function setUpLabelServer() {
  const controllers = [];
  afterEach(() => controllers.splice(0).forEach((controller) => controller.abort()));

  return async function serveRecords(records) {
    const controller = new AbortController();
    controllers.push(controller);
    const intercept = jest.fn();
    const sleep = jest.fn();
    const { signal } = controller;
    const { baseUrl } = await startLabelServer({ records, port: 0, signal, intercept });
    const labelSource = createLabelSource(() => ({ baseUrl, apiKey: API_KEY }), { sleep });
    return { baseUrl, labelSource, intercept, sleep, stop: () => controller.abort() };
  };
}
