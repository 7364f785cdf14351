const CopyPlugin = require('copy-webpack-plugin');
const {DefinePlugin} = require('webpack');

/** Packages that ship JSX or worklets, which only our Babel settings can read. */
const UNCOMPILED =
  /node_modules[\\/](react-native-(css-interop|toast-message|reanimated|worklets|gesture-handler)|@gorhom[\\/]bottom-sheet)[\\/]/;

/** What every browser build shares: React Native's modules, run through react-native-web. */
module.exports = mode => ({
  mode,
  context: __dirname,
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
  },
  module: {
    rules: [
      {
        test: /\.m?js$/,
        type: 'javascript/auto',
        resolve: {fullySpecified: false},
      },
      {
        test: /\.[jt]sx?$/,
        exclude: {and: [/node_modules/], not: [UNCOMPILED]},
        loader: 'babel-loader',
        options: {cacheDirectory: true, envName: mode},
      },
      {test: /\.css$/, use: ['style-loader', 'css-loader', 'postcss-loader']},
      {test: /\.(ttf|png)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new CopyPlugin({
      patterns: [{from: 'public', globOptions: {ignore: ['**/index.html']}}],
    }),
    new DefinePlugin({
      __DEV__: mode === 'development',
      'process.env.JEST_WORKER_ID': undefined,
    }),
  ],
  performance: false,
  stats: 'errors-warnings',
});
