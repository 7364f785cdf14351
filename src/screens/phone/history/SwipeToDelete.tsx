import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {Icon} from '../../../components/Icon';
import {useSidewaysSwipe} from '../../../components/useSidewaysSwipe';

const DELETE_AFTER_DP = 72;

/** Fills the room that the row has left. */
function Bin({distance}: {distance: SharedValue<number>}) {
  const grow = useAnimatedStyle(() => ({
    width: Math.max(distance.get() - 8, 0),
  }));
  return (
    <Animated.View
      style={[{position: 'absolute', top: 0, right: 0, bottom: 0}, grow]}>
      <View className="flex-1 items-center justify-center overflow-hidden rounded-card bg-danger">
        <Icon name="trash" tone="ink" size={24} />
      </View>
    </Animated.View>
  );
}

/** A row that asks to be deleted when it is swiped to the left, and then slides back. */
export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete(): void;
  children: ReactNode;
}) {
  const [touched, setTouched] = useState(false);
  const {gesture, distance} = useSidewaysSwipe({
    direction: -1,
    threshold: DELETE_AFTER_DP,
    onStart: () => setTouched(true),
    onSwiped: onDelete,
  });
  const follow = useAnimatedStyle(() => ({
    transform: [{translateX: -distance.get()}],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="mb-3">
        {touched && <Bin distance={distance} />}
        <Animated.View style={follow}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
