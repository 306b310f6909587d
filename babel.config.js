module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['module:react-native-dotenv'],
};
