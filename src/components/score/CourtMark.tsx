import {clsx} from 'clsx';
import {View} from 'react-native';
import type {Court} from '../../models/serve';
import type {Side} from '../../models/side';
import {SIDE_FILL} from './sideColors';

interface Props {
  side: Side;
  court: Court | null;
  height: number;
}

/** The server's half of the court with the serving box filled, or a ball where there are no boxes. */
export function CourtMark({side, court, height}: Props) {
  if (!court)
    return (
      <View
        className={clsx('rounded-full', SIDE_FILL[side])}
        style={{width: height, height}}
      />
    );
  return (
    <View
      className={clsx(
        'rounded-mark border',
        side === 'me' ? 'border-me' : 'border-opp',
      )}
      style={{
        width: height * 1.6,
        height,
        [court === 'right' ? 'borderRightWidth' : 'borderLeftWidth']:
          height * 0.8,
      }}
    />
  );
}
