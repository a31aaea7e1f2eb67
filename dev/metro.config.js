const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
config.watchFolders = [path.resolve(__dirname, '..')];
// Metro must not crawl or watch the sample documents and the databases.
config.resolver.blockList = [config.resolver.blockList, /[\\/]dev[\\/]\.data[\\/]/].flat();

module.exports = config;
