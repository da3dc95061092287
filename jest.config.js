module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test', '<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['./test/support/setup.js'],
  moduleNameMapper: { '\\.svg$': '<rootDir>/test/support/SvgFile.tsx' },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native[^/]*|@react-native[^/]*|@react-navigation|@op-engineering|react-error-boundary)/)',
  ],
  // With a cold cache, the first test to draw a screen also compiles most of React Native.
  testTimeout: 180000,
};
