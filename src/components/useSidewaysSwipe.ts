import {usePanGesture} from 'react-native-gesture-handler';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {pressGuard} from './pressGuard';

const SLOP_DP = 16;

interface Options {
  /** 1 is to the right. */
  direction: 1 | -1;
  threshold: number;
  enabled?: boolean;
  onStart?(): void;
  onSwiped(): void;
}

/** A swipe that leaves vertical scrolling alone. `distance` follows the finger, then eases back to 0. */
export function useSidewaysSwipe({
  direction,
  threshold,
  enabled,
  onStart,
  onSwiped,
}: Options) {
  const distance = useSharedValue(0);
  const gesture = usePanGesture({
    enabled,
    disableReanimated: true,
    activeOffsetX: [-SLOP_DP, SLOP_DP],
    failOffsetY: [-SLOP_DP, SLOP_DP],
    onActivate() {
      pressGuard.spoil();
      onStart?.();
    },
    onUpdate: ({translationX}) =>
      distance.set(Math.max(translationX * direction, 0)),
    onDeactivate({translationX, canceled}) {
      distance.set(withTiming(0, {duration: 150}));
      if (!canceled && translationX * direction > threshold) onSwiped();
    },
  });
  return {gesture, distance};
}
