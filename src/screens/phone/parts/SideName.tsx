import {clsx} from 'clsx';
import {View} from 'react-native';
import {Label, type LabelProps} from '../../../components/Label';
import {SIDE_MARK} from '../../../components/score/sideColors';
import type {Side} from '../../../models/side';

export const SideName = ({side, ...label}: LabelProps & {side: Side}) => (
  <View
    className={clsx('flex-row items-center gap-2', side === 'opp' && 'shrink')}>
    <View className={clsx('size-3', SIDE_MARK[side])} />
    <Label weight="semibold" numberOfLines={1} className="shrink" {...label} />
  </View>
);
