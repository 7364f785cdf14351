import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';
import {Label} from '../../../components/Label';

interface Props {
  icons: [IconName, IconName];
  message: string;
  children?: ReactNode;
}

/** Two small tap zones over a message and what to do next. */
export const EmptyState = ({icons, message, children}: Props) => (
  <View className="grow items-center justify-center gap-3 px-4 py-8">
    <View className="mb-3 flex-row gap-2">
      <View className="h-24 w-20 -rotate-6 items-center justify-center rounded-card bg-me">
        <Icon name={icons[0]} tone="ink" size={40} />
      </View>
      <View className="mt-3 h-24 w-20 rotate-6 items-center justify-center rounded-card bg-opp">
        <Icon name={icons[1]} tone="ink" size={40} />
      </View>
    </View>
    <Label size="heading" weight="semibold" className="text-center">
      {message}
    </Label>
    {children}
  </View>
);
