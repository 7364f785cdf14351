import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {WatchServices} from '../../src/services';
import NativeExercise from '../specs/NativeExerciseAndroid';
import NativeWatchShell from '../specs/NativeWatchShellAndroid';
import {createCommonServices} from './commonServices';
import {createHealthWorkout} from './healthWorkout';
import {createWatchPermissions} from './watchPermissions';
import {createWearShell} from './wearShell';

export function createWatchServices(): WatchServices {
  // What the adapters note about this watch stays apart from the player's records.
  const notes = createAsyncStorage('tapside-device');
  const permissions = createWatchPermissions(notes);

  return {
    ...createCommonServices(),
    workout: createHealthWorkout(NativeExercise, permissions, notes),
    shell: createWearShell(NativeWatchShell, permissions),
  };
}
