import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {usePalette} from '../../../components/PaletteScope';
import {useShell} from './shell';

/** Half the length of the track and of the thumb, in radians of the screen's radius. */
const TRACK = 0.34;
const THUMB = 0.1;

/** How far a page is scrolled, along the screen's right edge: an arc on a round one. */
export function ScrollIndicator({progress}: {progress: SharedValue<number>}) {
  const {isRound} = useShell();
  const palette = usePalette();
  const {width, height} = useWindowDimensions();
  const radius = width / 2 - 3;

  const slide = useAnimatedStyle(() => {
    const angle = (progress.get() * 2 - 1) * (TRACK - THUMB);
    return {
      transform: [
        isRound ? {rotate: `${angle}rad`} : {translateY: angle * radius},
      ],
    };
  });

  function stroke(half: number, color: string, opacity: number) {
    const reach = radius * Math.sin(half);
    const x = width / 2 + (isRound ? radius * Math.cos(half) : radius);
    const line = isRound
      ? `a${radius} ${radius} 0 0 1 0 ${2 * reach}`
      : `v${2 * reach}`;
    return (
      <Svg width={width} height={height}>
        <Path
          d={`M${x} ${height / 2 - reach}${line}`}
          fill="none"
          stroke={color}
          opacity={opacity}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    );
  }

  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0 overflow-hidden">
      {stroke(TRACK, palette.outline, 0.45)}
      <Animated.View style={[StyleSheet.absoluteFill, slide]}>
        {stroke(THUMB, palette.strong, 1)}
      </Animated.View>
    </View>
  );
}
