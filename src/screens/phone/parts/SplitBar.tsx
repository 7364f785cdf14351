import {clsx} from 'clsx';
import {View} from 'react-native';
import {SIDE_FILL} from '../../../components/score/sideColors';
import {bothSides, SIDES, type BySide} from '../../../models/side';

/** My share on the left, the opponent's on the right. */
export const SplitBar = ({shares}: {shares: BySide<number>}) => (
  <View
    className={clsx(
      'h-1.5 flex-row gap-1 rounded-full',
      bothSides(shares) === 0 && 'bg-soft',
    )}>
    {SIDES.filter(side => shares[side] > 0).map(side => (
      <View
        key={side}
        className={clsx('rounded-full', SIDE_FILL[side])}
        style={{flex: (100 * shares[side]) / bothSides(shares)}}
      />
    ))}
  </View>
);
