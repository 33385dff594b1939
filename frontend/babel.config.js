module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Imports only the Paper components in use, instead of the whole library.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
});
