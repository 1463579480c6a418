const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Cargo's target directory alone holds more files than the default inotify watch limit.
const UNWATCHED_DIRECTORIES = ['server', 'build', '.data'];

function createDirectoryPattern(name) {
  const escapedPath = path.join(__dirname, name).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}([\\\\/]|$)`);
}

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...UNWATCHED_DIRECTORIES.map(createDirectoryPattern),
];

module.exports = config;
