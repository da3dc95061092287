const shared = require('../../jest.config');

// Jest resolves one platform's files at a time, and React Native's preset chooses iOS.
module.exports = {
  ...shared,
  displayName: 'android',
  rootDir: '../..',
  haste: { defaultPlatform: 'android', platforms: ['android', 'ios', 'native'] },
  testMatch: ['<rootDir>/test/infrastructures/phone/*.test.*', '<rootDir>/test/phone/{entryPoint,screenReader}.test.*'],
};
