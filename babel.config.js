const {
  APP_VARIABLE_NAMES,
  assertHttpsApiUrl,
  readAppVariables,
} = require('./scripts/app-environment');

module.exports = api => {
  if (api.env('production')) {
    assertHttpsApiUrl(readAppVariables('production').API_URL);
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      ['module:react-native-dotenv', { allowlist: APP_VARIABLE_NAMES, quiet: true }],
    ],
  };
};
