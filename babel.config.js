module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    [
      'transform-inline-environment-variables',
      { include: ['JAEDA_API_URL', 'JAEDA_GOOGLE_MAPS_API_KEY'] },
    ],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
