import type {ViewProps} from 'react-native';
import {Tappable} from './Tappable';

export interface InstantButtonProps extends ViewProps {
  onPress(): void;
  disabled?: boolean;
}

/** A button that acts as the finger lifts, which on a device every button does. */
export const InstantButton = (props: InstantButtonProps) => (
  <Tappable {...props} />
);
