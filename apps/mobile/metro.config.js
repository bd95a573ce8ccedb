// eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro loads this as CommonJS
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The web build has the app's settings written into it, but Metro's cache would not notice them change.
const { SERVER_URL, SERVER_PORT, SENTRY_DSN } = process.env;
config.cacheVersion += [SERVER_URL, SERVER_PORT, SENTRY_DSN].join("");

module.exports = config;
