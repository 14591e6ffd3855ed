// Usage: npm run emulators -- [--seed] [command [argument...]]
// Starts the backend without Metro. With a command, runs it against the backend and then stops.
import { LOOPBACK_HOST, PORTS } from '../emulatorConfig.js';
import { EMULATOR_ENVIRONMENT } from './emulatorEnvironment.js';
import { runCommand, runProgram } from './processes.js';
import { loadDemoData, startBackend } from './startBackend.js';

await runProgram(async (signal) => {
  const args = process.argv.slice(2);
  const shouldSeed = args[0] === '--seed';
  const command = shouldSeed ? args.slice(1) : args;

  const { stopped } = await startBackend({ host: LOOPBACK_HOST, signal });
  if (shouldSeed) await loadDemoData({ signal });
  console.log(`Emulators ready (pid ${process.pid}). Panel: http://localhost:${PORTS.panel}`);

  await (command.length > 0 ? runCommand(command, { signal, env: EMULATOR_ENVIRONMENT }) : stopped);
});
