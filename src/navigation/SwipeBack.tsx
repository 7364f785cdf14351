import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSidewaysSwipe} from '../components/useSidewaysSwipe';

interface Props {
  enabled: boolean;
  onBack(): void;
  children: ReactNode;
}

/** Wear OS's way back: the page follows a swipe to the right, and closes past a quarter of the screen. */
export function SwipeBack({enabled, onBack, children}: Props) {
  const {width} = useWindowDimensions();
  const {gesture, distance} = useSidewaysSwipe({
    enabled,
    direction: 1,
    threshold: width / 4,
    onSwiped: onBack,
  });
  const follow = useAnimatedStyle(() => ({
    opacity: 1 - distance.get() / width,
    transform: [{translateX: distance.get()}],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[{flex: 1}, follow]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
