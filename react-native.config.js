const { existsSync } = require('node:fs');

const hasFirebaseConfiguration = existsSync(`${__dirname}/ios/GoogleService-Info.plist`);

module.exports = {
  // Crashlytics' build phase uploads dSYMs, and fails the build without that file.
  dependencies: hasFirebaseConfiguration
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
