const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const appConfig = require('./app.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// The web build inlines the app config, so a changed setting must invalidate the cache.
config.cacheVersion = JSON.stringify(appConfig);

module.exports = config;
