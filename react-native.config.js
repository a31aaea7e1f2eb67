const { existsSync } = require('node:fs');
const { join } = require('node:path');

// app.config.ts leaves out the Firebase plugins under the same condition.
const isFirebaseConfigured = existsSync(join(__dirname, 'google-services.json'));

const UNLINKED_FIREBASE_PACKAGES = {
  '@react-native-firebase/app': { platforms: { android: null } },
  '@react-native-firebase/crashlytics': { platforms: { android: null } },
};

module.exports = { dependencies: isFirebaseConfigured ? {} : UNLINKED_FIREBASE_PACKAGES };
