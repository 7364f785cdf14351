/** Browsers run today's JavaScript as it is, so webpack needs only types and JSX taken out. */
const web = {
  sourceType: 'unambiguous',
  presets: ['@babel/preset-typescript', 'nativewind/babel'],
};

const native = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};

module.exports = api =>
  api.caller(caller => caller?.name === 'babel-loader') ? web : native;
