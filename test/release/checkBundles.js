// What can be known of the release bundles without an SDK: npm run bundles
import assert from 'node:assert/strict';
import {bundleNative, compileToBytecode} from '../support/builds';

const matching = (files, pattern) => files.filter(file => pattern.test(file));

for (const platform of ['android', 'ios']) {
  const {bundle, files} = bundleNative(platform, 'index.js');
  assert(files.includes('App.tsx') && files.includes('WatchApp.tsx'));
  assert.deepEqual(
    matching(files, /^(dev|test|platform\/web)\/|^src\/.*\.web\./),
    [],
  );
  console.log(
    `${platform}: no stand-in, ${(compileToBytecode(bundle) / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
}

// test/platform/entry.test.js shows that starting the watch requires this root alone.
const {files} = bundleNative('android', 'platform/native/WatchRoot.tsx');
assert(files.includes('WatchApp.tsx'));
assert.deepEqual(
  matching(files, /^App\.tsx|screens\/phone|@react-navigation|@gorhom/),
  [],
);
console.log('watch: reaches no phone screen');
