const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// expo-sqlite loads SQLite as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
// Metro reads other workspaces on demand, but sees their edits only if listed.
config.watchFolders.push(
  path.join(__dirname, '../apps/mobile'),
  path.join(__dirname, '../libs')
);

module.exports = config;
