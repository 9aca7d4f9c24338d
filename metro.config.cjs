const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const pack = path.resolve(__dirname, process.env.PLACES_PACK ?? 'assets/pack', 'index.js');

config.resolver.assetExts.push('tile');
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === 'places-pack' ? pack : name, platform);

module.exports = config;
