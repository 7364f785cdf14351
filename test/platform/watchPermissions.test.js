import {createWatchPermissions} from '../../platform/native/watchPermissions';
import {createMemoryStore} from '../support/memoryStore';
import {device, resetDevice} from './fakes/reactNative';

jest.mock('react-native', () => require('./fakes/reactNative'));

let notes;
const launch = () => createWatchPermissions(notes);

beforeEach(() => {
  resetDevice();
  notes = createMemoryStore();
});

describe('health', () => {
  test.each([
    [35, 'android.permission.BODY_SENSORS'],
    [36, 'android.permission.health.READ_HEART_RATE'],
  ])('API %i asks for %s', async (apiLevel, heartRate) => {
    device.apiLevel = apiLevel;
    await launch().askHealth();

    expect(device.prompts).toEqual([
      [heartRate, 'android.permission.ACTIVITY_RECOGNITION'],
    ]);
  });

  test('a prompt that could not be shown is tried again', async () => {
    device.answer = () => Promise.reject(new Error('No activity'));
    await launch().askHealth();
    await launch().askHealth();

    expect(device.prompts).toHaveLength(2);
  });

  test('a grant that Android has reset is asked for again', async () => {
    await launch().askHealth();
    device.granted.clear();
    await launch().askHealth();

    expect(device.prompts).toHaveLength(2);
  });

  test("a grant in the system's settings outweighs an earlier refusal", async () => {
    device.answer = () => 'denied';
    await launch().askHealth();
    device.granted.add('android.permission.BODY_SENSORS');

    expect(await launch().allowedFigures()).toEqual({
      heartRate: true,
      calories: false,
    });
  });
});

describe('notifications', () => {
  const noMatch = () => false;

  test('are asked for at the first launch only', async () => {
    device.answer = () => 'denied';
    await launch().askNotifications(noMatch);
    await launch().askNotifications(noMatch);

    expect(device.prompts).toEqual([['android.permission.POST_NOTIFICATIONS']]);
  });

  test.each([
    ['before Android 13', () => (device.apiLevel = 30)],
    ['when the launch cannot be noted', () => (notes.failWrites = true)],
  ])('are not asked for %s', async (_, arrange) => {
    arrange();
    await launch().askNotifications(noMatch);

    expect(device.prompts).toEqual([]);
  });
});
