import type {KeyboardEvent} from 'react';

/** react-native-web lets the space bar press buttons only. */
export const pressOnSpace = (onPress: () => void) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  },
});
