import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Label} from '../../../components/Label';
import {DOCK, type ColorRole} from '../../../constants/tokens';
import {Backdrop} from './Backdrop';
import {usePageScroll} from './usePageScroll';

export const useTabScroll = () => usePageScroll(DOCK.height + DOCK.margin);

export const TabTitle = ({
  title,
  aside,
}: {
  title: string;
  aside?: ReactNode;
}) => (
  <View className="mt-6 min-h-12 flex-row flex-wrap items-center justify-between gap-2">
    <Label headingLevel={1} size="title" weight="bold">
      {title}
    </Label>
    {aside}
  </View>
);

export function TabPage({
  title,
  hue,
  children,
}: {
  title: string;
  hue: ColorRole;
  children: ReactNode;
}) {
  return (
    <Backdrop hue={hue}>
      <ScrollView {...useTabScroll()}>
        <View className="grow gap-4">
          <TabTitle title={title} />
          {children}
        </View>
      </ScrollView>
    </Backdrop>
  );
}
