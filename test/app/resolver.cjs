const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

// Jest takes one resolver, and each of these libraries brings its own.
module.exports = (request, options) =>
    resolveForWorklets(request, {
        ...options,
        defaultResolver: (path, narrowed) =>
            resolveForReactNative(path, {...narrowed, defaultResolver: options.defaultResolver}),
    });
