const { SETTINGS_FILE } = require('./readSettings');

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Tests take their settings from test/fakes/env.js, whatever .env holds.
    !api.env('test') && ['module:react-native-dotenv', { path: SETTINGS_FILE }],
    // zod uses `export * as`, which React Native's preset leaves out.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ].filter(Boolean),
});
