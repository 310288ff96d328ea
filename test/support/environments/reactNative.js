const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const withEsmLoaders = require('./withEsmLoaders');

module.exports = withEsmLoaders(ReactNativeEnvironment);
