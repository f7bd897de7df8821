module.exports = {
  dependencies: {
    // iOS scans with the camera's own detector, so it does not need ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
