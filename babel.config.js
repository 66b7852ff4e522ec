module.exports = {
  presets: ['babel-preset-expo'],
  // Drizzle's generated migration module imports each .sql file as a string.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
