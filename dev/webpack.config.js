const path = require('node:path');
const HtmlPlugin = require('html-webpack-plugin');
const baseFor = require('../webpack.base');

const HOST = '127.0.0.1';
const PORT = process.env.PORT ?? 3000;
const PAGES = {
  index: './dev/studio/index.tsx',
  watch: './dev/frames/watch.tsx',
  phone: './dev/frames/phone.tsx',
};

/** The two-device page and the frames that it shows. */
module.exports = (_env, {mode}) => {
  const base = baseFor(mode);
  return {
    ...base,
    entry: PAGES,
    output: {path: path.resolve(__dirname, '../build/dev'), clean: true},
    devtool: mode === 'development' && 'cheap-module-source-map',
    optimization: {splitChunks: {chunks: 'all'}},
    plugins: [
      ...base.plugins,
      ...Object.keys(PAGES).map(
        page =>
          new HtmlPlugin({
            template: 'public/index.html',
            filename: `${page}.html`,
            chunks: [page],
          }),
      ),
    ],
    infrastructureLogging: {level: 'warn'},
    devServer: {
      host: HOST,
      port: PORT,
      static: false,
      hot: false,
      client: {logging: 'warn'},
      onListening: server =>
        server.middleware.waitUntilValid(() =>
          console.log(`Tapside is running at http://${HOST}:${PORT}`),
        ),
    },
  };
};
