const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Drizzle's migrations are .sql files.
config.resolver.sourceExts.push('sql');

module.exports = config;
