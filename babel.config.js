/** Compiles for Jest as Metro does for the phone: for Hermes, and with each import loaded on first use. */
const JEST_OVERRIDE = {
  // The imports of a test register Jest hooks, so they must load before it starts.
  exclude: ['./test', './bench', /\.test\.tsx?$/],
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        unstable_transformProfile: 'hermes-stable',
        lazyImportExportTransform: () => true,
      },
    ],
  ],
};

module.exports = api => {
  const apiUrl = api.cache.using(() => process.env.API_URL ?? '');
  if (api.env('production') && !apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL must start with https:// in a release build, but is "${apiUrl}". See .env.example.`,
    );
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    overrides: api.env('test') ? [JEST_OVERRIDE] : [],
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
