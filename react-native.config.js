// Firebase's native modules abort at launch without the Google services files.
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: process.env.FIREBASE_CONFIG_DIRECTORY
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
