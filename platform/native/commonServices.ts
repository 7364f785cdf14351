import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Services} from '../../src/services';
import {haptics} from '../haptics';
import NativeWearLink from '../specs/NativeWearLinkAndroid';
import {createWearLink} from './wearLink';

/** What the watch and the phone both have. An iPhone has no link. */
export const createCommonServices = (): Services => ({
  storage: createAsyncStorage('tapside'),
  haptics,
  link: NativeWearLink ? createWearLink(NativeWearLink) : undefined,
});
