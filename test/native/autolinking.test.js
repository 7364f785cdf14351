import {execSync} from 'node:child_process';
import {dependencies} from '../../package.json';
import {read, ROOT} from './projectFiles';

const config = JSON.parse(execSync('npx react-native config', {cwd: ROOT}));
const nativeLibraries = Object.keys(dependencies).filter(
  name =>
    name !== 'react-native' &&
    JSON.parse(read(`node_modules/${name}/package.json`)).codegenConfig,
);

test("React Native's CLI finds both projects", () => {
  expect(config.project).toMatchObject({
    android: {
      applicationId: 'app.tapside',
      packageName: 'app.tapside',
      mainActivity: '.MainActivity',
    },
    ios: {xcodeProject: {name: expect.stringMatching(/^Tapside\./)}},
  });
});

test.each(nativeLibraries)('%s is linked on Android and iOS', name => {
  expect(config.dependencies[name].platforms).toMatchObject({
    android: {packageInstance: expect.any(String)},
    ios: {podspecPath: expect.any(String)},
  });
});
