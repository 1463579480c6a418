const { getDefaultConfig } = require('expo/metro-config');
const phoneConfig = require('../metro.config.cjs');

const config = getDefaultConfig(__dirname);
// Metro ignores files outside its project root, and the app's source is one level up.
config.watchFolders = [phoneConfig.projectRoot];
config.resolver.blockList = phoneConfig.resolver.blockList;

module.exports = config;
