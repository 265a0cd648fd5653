const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const workspaceRoot = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['node_modules', 'packages/domain', 'packages/marking'].map((folder) =>
    path.join(workspaceRoot, folder),
  ),
});
