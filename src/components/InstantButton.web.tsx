import {clsx} from 'clsx';
import {useEffect, useEffectEvent, useRef} from 'react';
import {View} from 'react-native';
import {pressGuard} from './pressGuard';
import {pressLook} from './Tappable';
import type {InstantButtonProps} from './InstantButton';

/** A click this soon after a lift is that lift's own. Any other comes from a keyboard or screen reader. */
const ECHO_MS = 300;

function listenForPresses(button: HTMLElement, onPress: () => void) {
  const listening = new AbortController();
  const on = <Type extends keyof HTMLElementEventMap>(
    type: Type,
    listener: (event: HTMLElementEventMap[Type]) => void,
  ) => button.addEventListener(type, listener, {signal: listening.signal});
  let finger: number | null = null;
  let liftedAt = -Infinity;

  on('pointerdown', event => {
    if (!event.isPrimary || event.button !== 0) return pressGuard.spoil();
    finger = event.pointerId;
    pressGuard.begin();
  });
  on('pointerup', event => {
    liftedAt = event.timeStamp;
    if (event.pointerId === finger && pressGuard.isTap()) onPress();
    finger = null;
  });
  // Spares the frame the mouse events that a browser makes up after a touch.
  on('touchend', event => event.cancelable && event.preventDefault());
  on('click', event => event.timeStamp - liftedAt > ECHO_MS && onPress());
  return () => listening.abort();
}

/** A browser's click comes well after the lift, and not at all from a finger that slid a little. */
export function InstantButton({
  onPress,
  disabled,
  className,
  ...view
}: InstantButtonProps) {
  const button = useRef<View & HTMLElement>(null);
  const press = useEffectEvent(() => !disabled && onPress());
  useEffect(
    () =>
      button.current
        ? listenForPresses(button.current, () => press())
        : undefined,
    [],
  );
  return (
    <View
      ref={button}
      role="button"
      aria-disabled={disabled}
      className={clsx(pressLook(disabled), className)}
      {...view}
    />
  );
}
