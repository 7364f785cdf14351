import {storeContract} from './contracts/store';
import {askAndStart} from './contracts/workout';
import {createFakeStorageModule} from './fakes/asyncStorage';
import {createFakeHealthServices} from './fakes/exercise';
import * as reactNative from './fakes/reactNative';
import {createFakeShellModule} from './fakes/watchShell';
import {createFakeWearable} from './fakes/wearable';

const {device, resetDevice} = reactNative;

/** Starts a process that has only these modules, so loading the other device's code throws. */
function boot(modules) {
  resetDevice({
    modules: {
      RNAsyncStorage: createFakeStorageModule(),
      RNHapticFeedback: {},
      ...modules,
    },
  });
  jest.resetModules();
  jest.doMock('react-native', () => reactNative);
}

function bootWatch() {
  boot({
    ExerciseAndroid: createFakeHealthServices().launch(),
    WatchShellAndroid: createFakeShellModule(),
    WearLinkAndroid: createFakeWearable().module,
  });
  return require('../../platform/native/watchServices').createWatchServices();
}

function bootPhone(modules) {
  boot({
    ReactNativeKCKeepAwake: {activate: jest.fn(), deactivate: jest.fn()},
    ...modules,
  });
  return require('../../platform/native/phoneServices').createPhoneServices();
}

const optionalParts = services =>
  ['link', 'shell', 'workout'].filter(name => services[name]);

test('the watch has a link, a shell and a workout', () => {
  expect(optionalParts(bootWatch())).toEqual(['link', 'shell', 'workout']);
});

test('an Android phone has only the link, and an iPhone not even that', () => {
  expect(
    optionalParts(bootPhone({WearLinkAndroid: createFakeWearable().module})),
  ).toEqual(['link']);
  expect(optionalParts(bootPhone())).toEqual([]);
});

describe('storage', () => {
  storeContract(() => ({
    store: bootPhone().storage,
    fillDisk: () => (device.modules.RNAsyncStorage.failWrites = true),
  }));

  test("holds the player's records and none of the adapters' notes", async () => {
    const {storage, workout} = bootWatch();
    await askAndStart(workout);
    await storage.setMany({live: '1'});

    expect(device.modules.RNAsyncStorage.databases.tapside).toEqual({
      live: '1',
    });
  });
});

test('sharing resolves when the user cancels', async () => {
  const phone = bootPhone();
  device.share = jest.fn(async () => ({action: 'dismissedAction'}));

  await expect(phone.shareText('6–4 6–2')).resolves.toBeUndefined();
  expect(device.share).toHaveBeenCalledWith({message: '6–4 6–2'});
});

test('the phone stays lit until it is released', () => {
  const release = bootPhone().keepAwake();
  const {activate, deactivate} = device.modules.ReactNativeKCKeepAwake;
  expect(activate).toHaveBeenCalled();
  expect(deactivate).not.toHaveBeenCalled();

  release();
  expect(deactivate).toHaveBeenCalled();
});
