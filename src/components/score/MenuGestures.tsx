import {useRef, type ReactNode} from 'react';
import {View, type GestureResponderEvent} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
} from 'react-native-gesture-handler';
import {pressGuard} from '../pressGuard';

/** A tap from a tired arm may linger and slide this much. */
const LONG_PRESS_MS = 550;
const SWIPE_DP = 24;

function spoilIfSeveralFingers({nativeEvent}: GestureResponderEvent) {
  if (nativeEvent.touches.length > 1) pressGuard.spoil();
}

/** Around the tap zones: a long press or a swipe opens the menu, and only a one-finger tap scores. */
export function MenuGestures({
  onMenu,
  children,
}: {
  onMenu(): void;
  children: ReactNode;
}) {
  // The winning tap removes this view before the long press hears the lift, so its timer runs on.
  const view = useRef<View>(null);
  const onActivate = () => {
    if (!view.current) return;
    pressGuard.spoil();
    onMenu();
  };
  const longPress = useLongPressGesture({
    disableReanimated: true,
    onActivate,
    minDuration: LONG_PRESS_MS,
    maxDistance: SWIPE_DP,
  });
  const swipe = usePanGesture({
    disableReanimated: true,
    onActivate,
    minDistance: SWIPE_DP,
    maxPointers: 1,
  });

  return (
    <GestureDetector gesture={useCompetingGestures(longPress, swipe)}>
      <View
        ref={view}
        collapsable={false}
        className="flex-1"
        onTouchStart={spoilIfSeveralFingers}>
        {children}
      </View>
    </GestureDetector>
  );
}
