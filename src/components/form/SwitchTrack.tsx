import {clsx} from 'clsx';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Icon} from '../Icon';

interface Props {
  on: boolean;
  width: number;
  height: number;
}

/** The picture of a switch. The row around it is what gets tapped. */
export function SwitchTrack({on, width, height}: Props) {
  const thumb = height - 2;
  const slide = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(on ? width - height : 0, {duration: 150})},
    ],
  }));
  return (
    <View
      className={clsx(
        'rounded-full border',
        on ? 'border-me bg-me' : 'border-outline',
      )}
      style={{width, height}}>
      <Animated.View style={[{width: thumb, height: thumb}, slide]}>
        {on ? (
          <Icon name="done" tone="ink" size={thumb} />
        ) : (
          <View className="m-1 flex-1 rounded-full bg-outline" />
        )}
      </Animated.View>
    </View>
  );
}
