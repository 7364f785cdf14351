import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {relative} from 'node:path';
import {promisify} from 'node:util';
import webpack from 'webpack';
import devConfig from '../../dev/webpack.config';
import {serveFolder} from './staticHost';

const HERMESC = `node_modules/hermes-compiler/hermesc/${{darwin: 'osx', linux: 'linux64', win32: 'win64'}[process.platform]}-bin/hermesc`;

/** Returns the files that went into the build. */
export async function buildWeb(config) {
  const stats = await promisify(webpack)(config);
  if (stats.hasErrors()) throw new Error(stats.toString('errors-only'));
  return [...stats.compilation.modules].flatMap(({resource}) =>
    resource ? relative('.', resource) : [],
  );
}

/** Builds and serves both devices as a release would be built, but with the stand-ins. */
export async function serveDevices() {
  const config = devConfig({}, {mode: 'production'});
  await buildWeb(config);
  return serveFolder(config.output.path);
}

/** Makes a release bundle with Metro, and returns its path and the files that went into it. */
export function bundleNative(platform, entry) {
  const bundle = `build/native/${platform}.bundle`;
  mkdirSync('build/native', {recursive: true});
  const options = {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': entry,
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
  };
  execFileSync('npx', [
    'react-native',
    'bundle',
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  ]);
  const {sources} = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  return {bundle, files: sources.map(source => relative('.', source))};
}

/** Compiles a bundle with the flags of a release build, and returns the bytecode's size. */
export function compileToBytecode(bundle) {
  execFileSync(HERMESC, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);
  return statSync(`${bundle}.hbc`).size;
}
