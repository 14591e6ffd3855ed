import { PORTS } from '../emulatorConfig.js';
import { readRecords } from '../labelServer/readRecords.js';
import { startLabelServer } from '../labelServer/startLabelServer.js';
import { startPanel } from '../panel/startPanel.js';
import { startSmtpServer } from '../startSmtpServer.js';
import { checkPorts, checkPrograms } from './prerequisites.js';
import { runCommand } from './processes.js';
import { startEmulators } from './startEmulators.js';

/** Starts the local servers and the emulators. Returns the result of `startEmulators`. */
export async function startBackend({ host, signal }) {
  const { metro, ...backendPorts } = PORTS;
  checkPrograms();
  await checkPorts({ host, ports: backendPorts });

  console.log('Starting the Firebase emulators…');
  const { messages } = await startSmtpServer({ port: PORTS.smtp, signal });
  const records = readRecords(process.env.LABEL_DIRECTORY);
  await startLabelServer({ records, port: PORTS.labels, signal });
  await startPanel({ host, messages, signal });
  return startEmulators({ host, signal });
}

/** Builds the catalog, publishes it to the emulators and creates the demo accounts. */
export function loadDemoData({ signal }) {
  return runCommand(['node', 'dev/seed/seed.js'], { signal });
}
