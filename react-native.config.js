module.exports = {
  dependencies: {
    // iOS decodes QR codes with AVFoundation. This package would add Google's ML Kit, which has no
    // arm64 simulator binary and so breaks simulator builds on Apple silicon:
    // https://github.com/margelo/react-native-vision-camera/issues/3823
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
