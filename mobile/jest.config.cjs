const { dirname, join } = require('node:path');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/nativeModules.cjs'],
  // Node's event loop spins for good once a fake immediate, such as the status bar's, is cleared under real timers.
  fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
  // Left to itself, Babel applies .babelrc to this workspace alone.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: join(module.path, '.babelrc'),
        babelrc: false,
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The tests talk to a real server, and the preset's XMLHttpRequest sends nothing.
    '^axios$': join(dirname(require.resolve('axios/package.json')), 'dist/node/axios.cjs'),
  },
  transformIgnorePatterns: [
    'node_modules/(?!(.*/)?(@?expo|@?react-native|@react-navigation|@gorhom|@noble))',
    'react-native-reanimated/plugin',
  ],
});

module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 240_000, maxWorkers: 2 };
