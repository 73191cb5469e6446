const { getSentryExpoConfig } = require("@sentry/react-native/metro");
const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

const { SENTRY_DSN } = process.env;

// Sentry's config adds the debug ids that match a stack trace to its source map. `cacheVersion` is needed because the web
// build inlines the app config, DSN included, into a cached module.
const config = SENTRY_DSN
  ? { ...getSentryExpoConfig(__dirname), cacheVersion: SENTRY_DSN }
  : getDefaultConfig(__dirname);

module.exports = withUniwindConfig(config, {
  cssEntryFile: "./theme/global.css",
  dtsFile: "./theme/uniwind-types.d.ts",
});
