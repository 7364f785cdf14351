import {clsx} from 'clsx';
import {Pressable, type PressableProps} from 'react-native';
import {pressGuard} from './pressGuard';
import {pressStart} from './pressStart';

export const pressLook = (disabled?: boolean | null) =>
  disabled ? 'select-none opacity-30' : 'select-none active:opacity-80';

export interface TappableProps extends PressableProps {
  onPress(): void;
}

/** The base of everything that can be tapped: it shows the press, and ignores the end of a gesture. */
export function Tappable({onPress, className, ...pressable}: TappableProps) {
  return (
    <Pressable
      role="button"
      className={clsx(pressLook(pressable.disabled), className)}

      onPress={() => pressGuard.finish() && onPress()}
      {...pressStart(pressable.role && onPress)}
      {...pressable}
    />
  );
}
