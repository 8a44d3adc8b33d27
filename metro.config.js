const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const fs = require('node:fs');
const path = require('node:path');

// babel.config.js and `cacheVersion` read API_URL from the environment.
const envFilePath = path.join(__dirname, '.env');
if (fs.existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // API_URL is inlined, so a new value must invalidate the cached transforms.
  cacheVersion: `API_URL=${process.env.API_URL ?? ''}`,
  resolver: {
    blockList: [/[\\/]server[\\/](node_modules|dist|\.data)[\\/].*/],
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
