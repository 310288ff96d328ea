const { TestEnvironment } = require('jest-environment-node');
const withEsmLoaders = require('./withEsmLoaders');

module.exports = withEsmLoaders(TestEnvironment);
