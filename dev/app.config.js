const path = require('node:path');

const appJson = require('../app.json');

// Asset paths in app.json are relative to the parent directory.
function resolveAssetPath(_key, value) {
  const isAssetPath = typeof value === 'string' && value.startsWith('./');
  return isAssetPath ? path.resolve(__dirname, '..', value) : value;
}

const config = JSON.parse(JSON.stringify(appJson.expo), resolveAssetPath);

// Separate identifiers give the dev app its own storage, so fake data never reaches the real app.
module.exports = {
  ...config,
  name: `${config.name} Dev`,
  slug: `${config.slug}-dev`,
  scheme: `${config.scheme}-dev`,
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
};
