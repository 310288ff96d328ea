module.exports = {
  dependencies: {
    // iOS scans with vision-camera's own object output and does not need ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
