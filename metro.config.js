const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    blockList: [/[\\/]server[\\/](node_modules|dist|\.data)[\\/].*/],
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
