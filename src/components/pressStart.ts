import type {PressableProps} from 'react-native';
import {pressGuard} from './pressGuard';

/** Props that tell the guard when a new press begins. */
export const pressStart: (onSpace?: () => void) => PressableProps = () => ({
  onPressIn: pressGuard.begin,
});
