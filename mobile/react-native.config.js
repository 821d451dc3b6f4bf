module.exports = {
  dependencies: {
    'opus-codec': { root: `${__dirname}/modules/opus-codec` },
    // On iOS it would compete with react-native-audio-api for the audio session.
    'react-native-incall-manager': { platforms: { ios: null } },
  },
};
