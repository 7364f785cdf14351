import {View} from 'react-native';
import {useFirstMoments} from './useFirstMoments';

const DOUBLE_TAP_MS = 300;

/** Covers what has just appeared, so that the second half of a double tap scores or deletes nothing. */
export const TouchShield = () =>
  useFirstMoments(DOUBLE_TAP_MS) && (
    <View collapsable={false} className="absolute inset-0 z-20" />
  );
