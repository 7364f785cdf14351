import {createContext, useContext, type ReactNode} from 'react';
import {View} from 'react-native';

export const IsOnTop = createContext(true);

/** A page that keeps its state, but not the screen or the crown, while another covers it. */
export function Layer({
  covered,
  children,
}: {
  covered: boolean;
  children: ReactNode;
}) {
  const isOnTop = useContext(IsOnTop) && !covered;
  return (
    <IsOnTop value={isOnTop}>
      <View className={covered ? 'hidden' : 'flex-1'}>{children}</View>
    </IsOnTop>
  );
}
