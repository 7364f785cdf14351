import {View} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';
import {WatchNote} from './WatchText';

export const WatchEmpty = ({
  icon,
  message,
}: {
  icon: IconName;
  message: string;
}) => (
  <View className="gap-2 pt-1">
    <View className="size-11 items-center justify-center self-center rounded-full bg-soft">
      <Icon name={icon} tone="me" size={24} />
    </View>
    <WatchNote>{message}</WatchNote>
  </View>
);
