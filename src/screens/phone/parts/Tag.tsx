import {clsx} from 'clsx';
import {View} from 'react-native';
import {Label} from '../../../components/Label';

const FILLS = {
  me: 'bg-me',
  opp: 'bg-opp',
  stake: 'bg-stake',
  hint: 'bg-hint',
  soft: 'bg-soft',
};

export const Tag = ({
  fill,
  children,
}: {
  fill: keyof typeof FILLS;
  children: string;
}) => (
  <View className={clsx('rounded-full px-2.5 py-1', FILLS[fill])}>
    <Label
      size="small"
      weight="semibold"
      tone={fill === 'soft' ? 'strong' : 'ink'}>
      {children}
    </Label>
  </View>
);
