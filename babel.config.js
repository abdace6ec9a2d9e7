module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites imports of react-native-paper so that unused components are not bundled.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS modules, where import() is not available.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
