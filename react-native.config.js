const { existsSync } = require('node:fs');
const { join } = require('node:path');

const has = (file) => existsSync(join(__dirname, file));

// Firebase's build steps need its config file, so a platform without one does not link it.
const firebase = {
  platforms: {
    ...(!has('google-services.json') && { android: null }),
    ...(!has('GoogleService-Info.plist') && { ios: null }),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
  },
};
