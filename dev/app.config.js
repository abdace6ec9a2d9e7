const appJson = require('../app.json');

// Expo resolves asset paths against this directory, one level below app.json.
const config = JSON.parse(JSON.stringify(appJson.expo).replaceAll('"./assets/', '"../assets/'));

// Separate identifiers give the dev app its own storage, so fake data never reaches the real app.
module.exports = {
  ...config,
  name: `${config.name} Dev`,
  slug: `${config.slug}-dev`,
  scheme: `${config.scheme}-dev`,
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
};
