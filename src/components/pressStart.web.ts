import type {KeyboardEvent} from 'react';
import {pressGuard} from './pressGuard';

/**
 * A browser follows a lift with made-up mouse events, which must not pass for a new press.
 * `onSpace` is for switches, radios and tabs: react-native-web lets the space bar press buttons only.
 */
export const pressStart = (onSpace?: () => void) => ({
  onPointerDown: pressGuard.begin,
  onKeyDown(event: KeyboardEvent) {
    pressGuard.begin();
    if (event.key !== ' ' || !onSpace) return;
    event.preventDefault();
    if (!event.repeat) onSpace();
  },
});
