const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

/** App tests run the Firebase SDKs and the real backend in the test process, so packages resolve to their Node builds. */
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    conditions: ['node', 'require', 'default'],
    defaultResolver: (path, workletsOptions) =>
      resolveReactNative(path, { ...workletsOptions, defaultResolver: options.defaultResolver }),
  });
