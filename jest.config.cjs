// Jest renders the screens as each phone would. The other tests run on Node's own runner.
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const phone = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/tests/screens'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/screens/phone.js'],
  moduleNameMapper: { '\\.db$': '<rootDir>/tests/screens/contentAsset.js' },
  transformIgnorePatterns,
});

module.exports = { projects: ['android', 'ios'].map(phone), testTimeout: 60_000 };
