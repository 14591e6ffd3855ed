import expoConfig from 'eslint-config-expo/flat.js';
import jestPlugin from 'eslint-plugin-jest';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';

const TEST_FILES = ['**/__tests__/**', 'test/**'];

/** From the top down. A layer imports only itself and the layers after it. */
const LAYERS = [
  ['./app'],
  ['./src/features'],
  ['./src/components', './src/hooks', './src/contexts'],
  ['./src/stores'],
  ['./src/sync'],
  ['./src/services'],
  ['./functions/domain'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const featureNames = readdirSync(new URL('src/features', import.meta.url));

const featureZones = featureNames.map((featureName) => ({
  target: `./src/features/${featureName}`,
  from: './src/features',
  except: [`./${featureName}`, ...featureNames.map((name) => `./${name}/index.js`)],
  message: 'Import another feature through its index.js.',
}));

const productionZones = [
  { target: ['./index.js', './app', './src', './functions'], from: ['./dev', './test'] },
  { target: ['./app', './src', './functions/domain'], from: './functions/src' },
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'app/**', 'src/**', 'functions/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...productionZones] },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['functions/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|firebase|node:)' }] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
    },
  },
]);
