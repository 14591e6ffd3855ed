import { EMULATOR_ENVIRONMENT } from './dev/runner/emulatorEnvironment.js';

// Even if no emulator runs, the Admin SDK must not look for credentials or a real project.
Object.assign(process.env, EMULATOR_ENVIRONMENT);

const EMULATOR_TEST_PATTERN = '\\.emulator\\.test\\.js$';
const PHONE_TEST_DIRECTORIES = 'components|contexts|features|hooks|services';

/** Packages that are published as ES modules, Flow or TypeScript, and so need Babel. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  'd3-',
  'internmap',
  'memoize-one',
].join('|');

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.js$': [
      'babel-jest',
      { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
};

/** Component and acceptance tests share a project, so that they share its Babel cache. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    testMatch: [
      `<rootDir>/src/@(${PHONE_TEST_DIRECTORIES})/**/*.test.js`,
      '<rootDir>/test/acceptance/*.test.js',
    ],
    preset: `jest-expo/${platform}`,
    resolver: '<rootDir>/test/support/resolver.cjs',
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.js'],
    testPathIgnorePatterns: ['/node_modules/', EMULATOR_TEST_PATTERN],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES})`],
  };
}

export default {
  maxWorkers: '100%',
  // With an empty cache, the first screen test also compiles the app.
  testTimeout: 180_000,
  // Closing Firestore's WebChannel leaves a 45 s timer that cannot be cancelled.
  forceExit: true,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.js'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/test/acceptance/',
        `<rootDir>/src/(${PHONE_TEST_DIRECTORIES})/`,
        EMULATOR_TEST_PATTERN,
      ],
    },
    { ...nodeProject, displayName: 'server', testMatch: ['<rootDir>/**/*.emulator.test.js'] },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
