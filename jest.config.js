const moduleNameMapper = { '^@/(.*)$': '<rootDir>/mobile/$1' };
const roots = ['<rootDir>/mobile', '<rootDir>/dev', '<rootDir>/scripts'];
const esmPackages = '@noble|@scure|d3-|internmap';
const reactNativePackages = '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@gorhom';

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      transform: { '\\.(mjs|[jt]sx?)$': 'babel-jest' },
      testMatch: ['**/*.test.ts'],
      roots,
      moduleNameMapper,
      transformIgnorePatterns: [`/node_modules/(?!${esmPackages}|expo/virtual)`],
      // Globals are slow to look up inside Jest's sandbox, and the signal processing reads this one per sample.
      sandboxInjectedGlobals: ['Math'],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      transform: { '\\.mjs$': 'babel-jest' },
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['**/*.test.tsx'],
      roots,
      moduleNameMapper: { ...moduleNameMapper, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
      transformIgnorePatterns: [`/node_modules/(?!${esmPackages}|${reactNativePackages})`],
      setupFilesAfterEnv: ['<rootDir>/dev/jest/setupScreens.js'],
      sandboxInjectedGlobals: ['Math'],
    },
  ],
};
