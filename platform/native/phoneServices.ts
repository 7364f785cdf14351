import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Share} from 'react-native';
import type {PhoneServices} from '../../src/services';
import {createCommonServices} from './commonServices';

export function createPhoneServices(): PhoneServices {
  return {
    ...createCommonServices(),
    async shareText(message) {
      await Share.share({message});
    },
    keepAwake() {
      activateKeepAwake();
      return deactivateKeepAwake;
    },
  };
}
