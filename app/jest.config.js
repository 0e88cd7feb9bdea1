const path = require('node:path');

const SCRIPTS = '\\.[jt]sx?$';
const lucideIcons = path.join(path.dirname(require.resolve('lucide-react-native')), 'icons');

function project(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform, transformIgnorePatterns } = require(`${preset}/jest-preset`);
  const [untransformed, ...rest] = transformIgnorePatterns;
  const [, babelOptions] = transform[SCRIPTS];
  return {
    preset,
    displayName: platform,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/src/testing/nativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/eachTest.ts'],
    transform: { [SCRIPTS]: ['<rootDir>/src/testing/transformOnce.js', babelOptions] },
    transformIgnorePatterns: [untransformed.replace('(?!(', '(?!(@shopify/flash-list|@notifee|'), ...rest],
    moduleNameMapper: { '^lucide-react-native/icons/(.*)$': `${lucideIcons}/$1.js` },
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
