const HtmlPlugin = require('html-webpack-plugin');
const {GenerateSW} = require('workbox-webpack-plugin');
const base = require('./webpack.base')('production');

/** The release: the phone app as an installable web app that works offline. */
module.exports = {
  ...base,
  entry: './index.web.js',
  output: {filename: 'tapside.[contenthash].js', clean: true},
  plugins: [
    ...base.plugins,
    new HtmlPlugin({template: 'public/index.html'}),
    new GenerateSW({
      navigateFallback: 'index.html',
      clientsClaim: true,
      inlineWorkboxRuntime: true,
      maximumFileSizeToCacheInBytes: 4_000_000,
    }),
  ],
};
