const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Drizzle's migrations are .sql files.
config.resolver.sourceExts.push('sql');
// Evaluates each module on first use, so that the first pins do not wait for other screens' libraries.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
