module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: [
    // Imports only the Paper components in use, instead of the whole library.
    ...(api.env('production') ? ['react-native-paper/babel'] : []),
    // Jest has no import() of its own.
    ...(api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : []),
  ],
});
