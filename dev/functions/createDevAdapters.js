import { createLabelSource } from '../../functions/src/labelImport/createLabelSource.js';
import { createMailer } from '../../functions/src/support/createMailer.js';
import { LOOPBACK_HOST, PORTS } from '../emulatorConfig.js';
import { createFakePushGateway } from '../fakePushGateway.js';

/** Returns the adapters of the functions in development: all are in memory or on loopback. */
export function createDevAdapters() {
  return {
    clock: { getNow: () => Date.now() },
    pushGateway: createFakePushGateway(),
    labelSource: createLabelSource(() => ({
      baseUrl: `http://${LOOPBACK_HOST}:${PORTS.labels}`,
      apiKey: 'demo-api-key',
    })),
    mailer: createMailer(() => ({
      smtpUrl: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
      senderAddress: 'no-reply@dosewave.test',
      appUrl: `http://localhost:${PORTS.metro}`,
    })),
  };
}
