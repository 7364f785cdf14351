import {PermissionsAndroid, Platform, type Permission} from 'react-native';
import type {KeyValueStore} from '../../src/services/keyValueStore';

const HEALTH_REFUSED = 'healthRefused';
const LAUNCHED = 'launched';

const ANDROID_13 = 33;
const ANDROID_16 = 36;
const isAtLeast = (apiLevel: number) => Number(Platform.Version) >= apiLevel;

// React Native hands any name to Android, but its type lists no health permission.
const READ_HEART_RATE =
  'android.permission.health.READ_HEART_RATE' as Permission;
const BODY_SENSORS = 'android.permission.BODY_SENSORS';
const ACTIVITY_RECOGNITION = 'android.permission.ACTIVITY_RECOGNITION';
const POST_NOTIFICATIONS = 'android.permission.POST_NOTIFICATIONS';

export type WatchPermissions = ReturnType<typeof createWatchPermissions>;

/** When the watch prompts. A prompt that cannot be shown leaves its permission as it was. */
export function createWatchPermissions(notes: KeyValueStore) {
  const heartRate = isAtLeast(ANDROID_16) ? READ_HEART_RATE : BODY_SENSORS;

  async function askHealth() {
    if (await notes.getItem(HEALTH_REFUSED)) return;
    const answers = await PermissionsAndroid.requestMultiple([
      heartRate,
      ACTIVITY_RECOGNITION,
    ]);
    // Android would prompt again after a first refusal. A dismissed prompt is not reported as one.
    if (Object.values(answers).includes('denied'))
      await notes.setMany({[HEALTH_REFUSED]: 'true'});
  }

  async function askNotifications(isMatchInPlay: () => boolean) {
    if (await notes.getItem(LAUNCHED)) return;
    await notes.setMany({[LAUNCHED]: 'true'});
    if (isAtLeast(ANDROID_13) && !isMatchInPlay())
      await PermissionsAndroid.request(POST_NOTIFICATIONS);
  }

  return {
    askHealth: () => askHealth().catch(() => {}),
    /** Prompts at the first launch only: any later one may be resuming a match. */
    askNotifications: (isMatchInPlay: () => boolean) =>
      askNotifications(isMatchInPlay).catch(() => {}),
    allowedFigures: async () => ({
      heartRate: await PermissionsAndroid.check(heartRate),
      calories: await PermissionsAndroid.check(ACTIVITY_RECOGNITION),
    }),
  };
}
