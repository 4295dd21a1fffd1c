const appConfig = require('../jest.config');

module.exports = {
  ...appConfig,
  rootDir: '..',
  roots: ['<rootDir>/acceptance'],
  // jest-cucumber has nested copies of uuid, which the React Native environment resolves to ES modules.
  transformIgnorePatterns: appConfig.transformIgnorePatterns.map(pattern => `${pattern}(?!.*/uuid/)`),
  // A scenario launches the app for up to two people, and the first one also compiles its modules.
  testTimeout: 180_000,
  verbose: true,
};
