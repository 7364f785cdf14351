import {useMatchSummary} from '../../../hooks/useMatchSummary';
import type {MatchRecord} from '../../../models/match';
import {WatchResult} from '../parts/WatchResult';

export function WatchSummary({record}: {record: MatchRecord}) {
  const {entry, actions} = useMatchSummary(record);
  return (
    <WatchResult entry={entry} workout={record.workout} actions={actions} />
  );
}
