module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves out the Paper components that the app never imports.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, where the screens' `import()` has to become `require`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
