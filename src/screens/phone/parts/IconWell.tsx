import {View} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';

export const IconWell = ({
  name,
  size = 44,
}: {
  name: IconName;
  size?: number;
}) => (
  <View
    className="items-center justify-center rounded-full bg-soft"
    style={{width: size, height: size}}>
    <Icon name={name} size={Math.round(size * 0.54)} />
  </View>
);
