import {createContext, memo, useContext, type ReactNode} from 'react';
import {View} from 'react-native';
import {TouchShield} from '../../../components/TouchShield';

export const IsOnTop = createContext(true);

const Frozen = memo(
  ({children}: {when: boolean; children: ReactNode}) => children,
  (_before, {when}) => when,
);

/** A page that keeps its state, but not the screen or the crown, while another covers it. */
export function StackedPage({
  covered,
  children,
}: {
  covered: boolean;
  children: ReactNode;
}) {
  const isOnTop = useContext(IsOnTop) && !covered;
  return (
    <IsOnTop value={isOnTop}>
      <View className={covered ? 'hidden' : 'flex-1'}>
        <Frozen when={covered}>{children}</Frozen>
        {!covered && <TouchShield />}
      </View>
    </IsOnTop>
  );
}
