const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro would otherwise crawl and watch the server's data and the test output.
const ignoredDirectories = ['.dev', 'artifacts', 'server'].map(name => {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/[^\w]/g, '\\$&')}`);
});

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: ignoredDirectories,
    // Without `module`, @hookform/resolvers/zod resolves to its CommonJS build,
    // which bundles a second copy of react-hook-form.
    resolverMainFields: ['react-native', 'browser', 'module', 'main'],
  },
});
