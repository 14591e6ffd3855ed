// Usage: npm run dev -- [--lan]
import { parseArgs } from 'node:util';
import { LOOPBACK_HOST, PORTS } from '../emulatorConfig.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../seed/demoAccounts.js';
import { checkPorts } from './prerequisites.js';
import { runCommand, runProgram } from './processes.js';
import { loadDemoData, startBackend } from './startBackend.js';

function printLogins() {
  const rows = Object.values(DEMO_ACCOUNTS).map(
    ({ email, description }) => `  ${email.padEnd(38)}${description}`,
  );
  console.log(`
Dosewave
  Browser preview   http://localhost:${PORTS.metro}
  Logins and mail   http://localhost:${PORTS.panel}
  Function logs     emulators.log

Logins (password: ${DEMO_PASSWORD})
${rows.join('\n')}

Ctrl-C stops everything.
`);
}

function runMetro({ isLan, signal }) {
  const isHeadless =
    process.platform === 'linux' && !process.env.DISPLAY && !process.env.WAYLAND_DISPLAY;
  const hostFlag = isLan ? '--lan' : '--localhost';
  return runCommand(
    ['expo', 'start', 'dev', '--dev-client', hostFlag, '--port', String(PORTS.metro)],
    {
      signal,
      env: {
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_BONJOUR: String(isLan),
        EXPO_UNSTABLE_HEADLESS: String(isHeadless),
      },
    },
  );
}

await runProgram(async (signal) => {
  const { lan: isLan } = parseArgs({
    options: { lan: { type: 'boolean', default: false } },
  }).values;
  const host = isLan ? '0.0.0.0' : LOOPBACK_HOST;
  await checkPorts({ host, ports: { metro: PORTS.metro } });

  const { stopped } = await startBackend({ host, signal });
  await loadDemoData({ signal });
  printLogins();

  await Promise.race([
    stopped,
    runCommand(['node', 'dev/functions/scheduler.js'], { signal }),
    runMetro({ isLan, signal }),
  ]);
});
