// Exports the production bundles and checks that they hold nothing from dev/ or the tests.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { parseEnv } from 'node:util';

const PLATFORMS = ['ios', 'android'];
const NON_PRODUCTION_SOURCE =
  /^\/(dev|test|e2e|catalog|functions\/src)\/|^\/(src|functions)\/.*__tests__/;

function exportBundles() {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Hermes ships no compiler for Linux on Arm.
  const bytecodeArguments =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  // By default, Metro uses one worker on two cores.
  const options = ['--source-maps', `--max-workers=${availableParallelism()}`];
  execFileSync('expo', ['export', ...options, ...platformArguments, ...bytecodeArguments], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      ...parseEnv(readFileSync('.env.example', 'utf8')),
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
  });
}

function readSources(platform) {
  const directory = `dist/_expo/static/js/${platform}`;
  const mapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  return JSON.parse(readFileSync(`${directory}/${mapName}`, 'utf8')).sources;
}

exportBundles();
for (const platform of PLATFORMS) {
  const sources = readSources(platform);
  assert.ok(
    sources.includes('/src/features/home/HomeScreen.js'),
    `The ${platform} bundle has no routes`,
  );
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or the tests`);
}
