const { devDependencies } = require('./package.json');

/** Gradle and Xcode bundle through Babel, so this check covers the release builds of both. */
function checkReleaseApiUrl(apiUrl = '') {
  if (!/^https:\/\/\S*[^/\s]$/.test(apiUrl)) {
    throw new Error(
      `JAEDA_API_URL must be an https URL without a trailing slash in a release build; got "${apiUrl}"`,
    );
  }
}

module.exports = api => {
  if (api.env('production')) {
    checkReleaseApiUrl(process.env.JAEDA_API_URL);
  }

  return {
    presets: [
      // Given the runtime's version, Babel imports its newer helpers instead of copying them into each file.
      [
        'module:@react-native/babel-preset',
        { enableBabelRuntime: devDependencies['@babel/runtime'] },
      ],
    ],
    plugins: [
      [
        'transform-inline-environment-variables',
        { include: ['JAEDA_API_URL', 'JAEDA_GOOGLE_MAPS_API_KEY'] },
      ],
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
