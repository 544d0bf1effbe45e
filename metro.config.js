const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// On the web, SQLite is a WebAssembly file.
config.resolver.assetExts.push('wasm');
// A release bundle has the server's address written into it, and Metro's cache would not notice a new one.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
