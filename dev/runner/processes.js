import { spawn } from 'node:child_process';
import { once } from 'node:events';

/**
 * Runs `main(signal)` as a command-line program. The signal aborts when `main` ends or the process
 * is interrupted, which stops every child process and server that received it.
 */
export async function runProgram(main) {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }
  try {
    await main(controller.signal);
  } catch (error) {
    if (!controller.signal.aborted) console.error(`\n${error.message}`);
    process.exitCode = controller.signal.aborted ? 130 : 1;
  } finally {
    controller.abort();
  }
}

/** Runs a command in this terminal, and throws unless it exits with code 0. */
export async function runCommand([command, ...args], { signal, env }) {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ...env },
    signal,
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`"${[command, ...args].join(' ')}" exited with code ${exitCode}`);
  }
}
