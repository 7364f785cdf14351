import type {ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Glow} from '../../../components/Glow';
import {TouchShield} from '../../../components/TouchShield';
import type {ColorRole} from '../../../constants/tokens';

/** What every phone page stands on: a streak of its section's light, clear of status bar and keyboard. */
export function Backdrop({
  hue,
  children,
}: {
  hue: ColorRole;
  children: ReactNode;
}) {
  const {top} = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{paddingTop: top}}>
      <Glow
        hue={hue}
        at={{cx: 80, cy: 12, rx: 66, ry: 32, turn: -32}}
        opacity={0.36}
        className="absolute inset-x-0 top-0 h-80"
      />
      <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
        {children}
      </KeyboardAvoidingView>
      <TouchShield />
    </View>
  );
}
