const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
config.resolver.blockList = [
  config.resolver.blockList,
  /[/\\](server|benchmarks)[/\\]node_modules[/\\]/,
].flat();
config.resolver.sourceExts.push('sql');
config.resolver.assetExts.push('wasm');

module.exports = config;
