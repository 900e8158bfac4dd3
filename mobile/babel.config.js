module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Leaves out the Paper components that the app never imports.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
