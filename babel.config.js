module.exports = api => {
  const apiUrl = api.cache.using(() => process.env.API_URL ?? '');
  if (api.env('production') && !apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL must start with https:// in a release build, but is "${apiUrl}". See .env.example.`,
    );
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['module:react-native-dotenv', { allowlist: ['API_URL'], quiet: true }],
      // Required by zod.
      '@babel/plugin-transform-export-namespace-from',
      // Required by the FormatJS polyfills.
      '@babel/plugin-transform-class-static-block',
      // Must be the last plugin.
      'react-native-worklets/plugin',
    ],
  };
};
