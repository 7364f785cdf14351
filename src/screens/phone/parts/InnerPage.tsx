import {useRef, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ScrollContent} from '../../../components/form/ScrollContent';
import {PillButton, type Action} from '../../../components/PillButton';
import type {ColorRole} from '../../../constants/tokens';
import {Backdrop} from './Backdrop';
import {InnerHeader, useHeaderScroll} from './InnerHeader';

interface Props {
  title: string;
  hue?: ColorRole;
  /** Full-width pills that stay at the foot. */
  actions?: Action[];
  children: ReactNode;
}

/** A page above the tabs. */
export function InnerPage({title, hue = 'me', actions, children}: Props) {
  const {solidity, scrollProps} = useHeaderScroll();
  const {bottom} = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  return (
    <Backdrop hue={hue}>
      <InnerHeader title={title} solidity={solidity} />
      <ScrollView ref={scroller} {...scrollProps}>
        <ScrollContent scroller={scroller} className="gap-4 pt-1">
          {children}
        </ScrollContent>
      </ScrollView>
      {actions && (
        <View className="gap-2 px-5 pt-3" style={{paddingBottom: bottom + 16}}>
          {actions.map(action => (
            <PillButton key={action.label} {...action} />
          ))}
        </View>
      )}
    </Backdrop>
  );
}
