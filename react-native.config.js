// Firebase's native modules are linked only when their configuration files are set.
const { android } = require('./app.config');

const UNLINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: android.googleServicesFile
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
