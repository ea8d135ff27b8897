const { existsSync } = require('node:fs');
const path = require('node:path');

const hasIosFirebaseFile = existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
  dependencies: {
    // Crashlytics' symbol upload phase fails the iOS build when the Firebase file is missing.
    '@react-native-firebase/crashlytics': hasIosFirebaseFile
      ? {}
      : { platforms: { ios: { scriptPhases: [] } } },
  },
};
