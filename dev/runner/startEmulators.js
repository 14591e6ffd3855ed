import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { LOOPBACK_HOST, PROJECT_ID } from '../emulatorConfig.js';

const CONFIG_PATH = 'firebase.dev.json';
const LAN_CONFIG_PATH = 'firebase.lan.json';
const LOG_PATH = 'emulators.log';

const CLI_ENVIRONMENT = {
  // Seconds. The default of 10 is too short while a busy machine loads the functions.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // Each concurrent event gets a Node process of its own; the default allows 50.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

/** The CLI reads listen addresses from its configuration file only, so another host needs a copy. */
function prepareConfigFile({ host, signal }) {
  if (host === LOOPBACK_HOST) return CONFIG_PATH;
  writeFileSync(LAN_CONFIG_PATH, readFileSync(CONFIG_PATH, 'utf8').replaceAll(LOOPBACK_HOST, host));
  signal.addEventListener('abort', () => rmSync(LAN_CONFIG_PATH));
  return LAN_CONFIG_PATH;
}

function waitUntilReady(output) {
  return new Promise((resolve, reject) => {
    createInterface({ input: output }).on('line', (line) => {
      if (line.includes('All emulators ready')) resolve();
      if (line.includes('Failed to load function definition')) {
        reject(new Error(`The functions failed to load. See ${LOG_PATH}.`));
      }
    });
  });
}

async function rejectOnExit(child) {
  const [exitCode] = await once(child, 'exit');
  throw new Error(`The Firebase emulators exited with code ${exitCode}. See ${LOG_PATH}.`);
}

/**
 * Starts the Auth, Firestore and Functions emulators, which run until `signal` aborts.
 * Resolves when they are ready, with `stopped`, a promise that rejects once they have stopped.
 */
export async function startEmulators({ host, signal }) {
  const args = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    `--config=${prepareConfigFile({ host, signal })}`,
  ];
  // In its own process group the CLI receives one SIGINT, from `signal`. A second one, from the
  // terminal, would make it exit and leave the Firestore emulator running.
  const child = spawn('firebase', args, {
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, ...CLI_ENVIRONMENT },
    signal,
    killSignal: 'SIGINT',
  });
  const log = createWriteStream(LOG_PATH);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });

  const stopped = rejectOnExit(child);
  await Promise.race([waitUntilReady(child.stdout), stopped]);
  return { stopped };
}
