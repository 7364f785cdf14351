import {clsx} from 'clsx';
import {Pressable, type PressableProps} from 'react-native';
import {pressGuard} from './pressGuard';
import {pressOnSpace} from './spaceKey';

export interface TappableProps extends PressableProps {
  onPress(): void;
}

/** The base of everything that can be tapped: it shows the press, and ignores the end of a gesture. */
export function Tappable({onPress, className, ...pressable}: TappableProps) {
  return (
    <Pressable
      role="button"
      className={clsx(
        'select-none active:opacity-80',
        pressable.disabled && 'opacity-30',
        className,
      )}
      onPressIn={pressGuard.begin}
      onPress={() => pressGuard.finish() && onPress()}
      {...(pressable.role && pressOnSpace(onPress))}
      {...pressable}
    />
  );
}
