import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import type {ChoiceField} from '../../../components/form/fields';
import {Label} from '../../../components/Label';
import {useCardWidth} from './Card';
import {Radio} from './Radio';

const LETTER_DP = 11;

/** A short choice: one pill with an ink thumb that slides to the chosen option. */
export function Segments({label, options}: ChoiceField) {
  const width = useCardWidth();
  const isTight = options.some(
    option => option.label.length * LETTER_DP > width / options.length,
  );
  const share = 100 / options.length;
  const left = share * options.findIndex(option => option.chosen);
  const slide = useAnimatedStyle(() => ({
    left: withTiming(`${left}%` as const, {duration: 150}),
  }));

  return (
    <View className="gap-1.5">
      <Label weight="medium">{label}</Label>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row rounded-full bg-soft">
        <Animated.View
          style={[StyleSheet.absoluteFill, {width: `${share}%`}, slide]}>
          <View className="m-1 flex-1 rounded-full bg-solid" />
        </Animated.View>
        {options.map(option => (
          <Radio
            key={option.label}
            option={option}
            className="min-h-12 flex-1 justify-center rounded-full px-0.5 py-1.5">
            <Label
              size={isTight ? 'small' : 'body'}
              weight="semibold"
              tone={option.chosen ? 'onSolid' : 'strong'}
              className="text-center">
              {option.label}
            </Label>
          </Radio>
        ))}
      </View>
    </View>
  );
}
