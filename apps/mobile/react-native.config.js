module.exports = {
  dependencies: {
    // ML Kit reports usage to Google on iOS, with no opt-out. modules/text-recognition replaces it there.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
  },
};
