const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const escapeRegExp = text => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

// Neither directory holds app code, and the server's virtual environment is large.
const blockList = ['server', 'out'].map(
  directory =>
    new RegExp(`^${escapeRegExp(path.join(__dirname, directory, path.sep))}`),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList },
});
