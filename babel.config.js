const isAppCode = (file = '') => !file.includes('node_modules');

module.exports = function (api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Applied to libraries too, NativeWind would wrap each View inside React Native's own controls.
    overrides: [
      {
        test: isAppCode,
        presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
      },
    ],
    // Metro handles `import()` itself, and Jest does not.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
