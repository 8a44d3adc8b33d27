module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Required by zod.
    '@babel/plugin-transform-export-namespace-from',
    // Required by the FormatJS polyfills.
    '@babel/plugin-transform-class-static-block',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
};
