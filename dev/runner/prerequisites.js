import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';

const PROGRAMS = [
  { command: 'java', versionFlag: '-version', name: 'Java 17 or later' },
  {
    command: 'firebase',
    versionFlag: '--version',
    name: 'the Firebase CLI (npm install --global firebase-tools@14)',
  },
];

/** Throws an error that names the first program that the emulators need and PATH lacks. */
export function checkPrograms() {
  for (const { command, versionFlag, name } of PROGRAMS) {
    if (spawnSync(command, [versionFlag]).status !== 0) {
      throw new Error(`"${command}" is not on PATH. Install ${name}.`);
    }
  }
}

/** Throws an error that names the first busy port of `ports`, a map of service name to port. */
export async function checkPorts({ host, ports }) {
  for (const [serviceName, port] of Object.entries(ports)) {
    const server = net.createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch {
      throw new Error(`Port ${port} (${serviceName}) is in use. Stop the process that holds it.`);
    }
    await once(server.close(), 'close');
  }
}
