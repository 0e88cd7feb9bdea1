const path = require('node:path');

const lucideIcons = path.join(path.dirname(require.resolve('lucide-react-native')), 'icons');

function project(platform) {
  const preset = `jest-expo/${platform}`;
  const [untransformed, ...rest] = require(`${preset}/jest-preset`).transformIgnorePatterns;
  return {
    preset,
    displayName: platform,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/src/testing/nativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/eachTest.ts'],
    transformIgnorePatterns: [untransformed.replace('(?!(', '(?!(@shopify/flash-list|@notifee|'), ...rest],
    moduleNameMapper: { '^lucide-react-native/icons/(.*)$': `${lucideIcons}/$1.js` },
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
