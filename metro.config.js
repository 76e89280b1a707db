const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

const artifactsDirectory = path.join(__dirname, 'artifacts');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: [new RegExp(`^${escapeRegExp(artifactsDirectory)}`)]},
});
