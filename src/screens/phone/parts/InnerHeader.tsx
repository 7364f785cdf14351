import {useNavigation} from '@react-navigation/native';
import {clsx} from 'clsx';
import {t} from 'i18next';
import type {ReactNode} from 'react';
import {StyleSheet, View, type ScrollViewProps} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Label} from '../../../components/Label';
import {usePalette} from '../../../components/PaletteScope';
import {usePageScroll} from './usePageScroll';
import {RoundButton} from './RoundButton';

const SOLID_AFTER_DP = 50;

/** Scroll props for a page under an InnerHeader, and how solid that header has turned. */
export function useHeaderScroll() {
  const solidity = useSharedValue(0);
  const scrollProps = {
    ...usePageScroll(),
    scrollEventThrottle: 16,
    onScroll: ({nativeEvent}) =>
      solidity.set(Math.min(nativeEvent.contentOffset.y / SOLID_AFTER_DP, 1)),
  } satisfies ScrollViewProps;
  return {solidity, scrollProps};
}

export function BackButton() {
  const navigation = useNavigation();
  return (
    <RoundButton
      icon="back"
      label={t('action.back')}
      outlined
      onPress={() => navigation.goBack()}
    />
  );
}

interface Props {
  title: string;
  solidity: SharedValue<number>;
  actions?: ReactNode;
}

export function InnerHeader({title, solidity, actions}: Props) {
  const {sheet} = usePalette();
  const {top} = useSafeAreaInsets();
  const fade = useAnimatedStyle(() => ({opacity: solidity.get()}));
  return (
    <View className="flex-row items-center gap-2 px-5 py-3">
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {top: -top, backgroundColor: sheet},
          fade,
        ]}
      />
      <View className="min-w-11 flex-1">
        <BackButton />
      </View>
      <Label
        headingLevel={1}
        size="heading"
        weight="semibold"
        className="shrink text-center">
        {title}
      </Label>
      <View
        className={clsx(
          'flex-1 flex-row justify-end gap-2',
          actions ? 'min-w-24' : 'min-w-11',
        )}>
        {actions}
      </View>
    </View>
  );
}
