import {clsx} from 'clsx';
import {View} from 'react-native';
import {Label} from '../../../components/Label';
import type {HistoryEntry, SetResult} from '../../../models/digest';
import {otherSide, SIDES, type Side} from '../../../models/side';
import {matchTiebreakOf, namesIn, playedSets} from '../../../utils/scoreWords';
import {SideName} from './SideName';

interface CellProps {
  set: SetResult;
  side: Side;
  finished: boolean;
  crowded: boolean;
}

function Cell({set, side, finished, crowded}: CellProps) {
  const won = finished && set[side] > set[otherSide(side)];
  const matchTiebreak = matchTiebreakOf(set);
  const tiebreak = side === 'me' ? set.tiebreakMe : set.tiebreakOpp;
  return (
    <View
      className={clsx(
        'flex-row justify-center',
        crowded ? 'min-w-8.5' : 'min-w-10',
      )}>
      <Label
        size={crowded ? 'heading' : 'figure'}
        weight="bold"
        tone={won ? 'strong' : 'quiet'}>
        {(matchTiebreak ?? set)[side]}
      </Label>
      {!matchTiebreak && !won && tiebreak !== null && (
        <Label
          size="small"
          weight="semibold"
          tone="quiet"
          className="-mr-2 -mt-0.5">
          {tiebreak}
        </Label>
      )}
    </View>
  );
}

/** A row for each side and a column for each set. The loser of a tiebreak has its points raised. */
export function ScoreTable({entry: {match, digest}}: {entry: HistoryEntry}) {
  const names = namesIn(match);
  const sets = playedSets(digest);
  return SIDES.map(side => (
    <View
      key={side}
      accessible
      testID={`sets-${side}`}
      className="min-h-8 flex-row flex-wrap items-center justify-end">
      <View className="min-w-24 flex-1">
        <SideName side={side} size="heading">
          {names[side]}
        </SideName>
      </View>
      <View className="flex-row">
        {sets.map((set, index) => (
          <Cell
            key={index}
            set={set}
            side={side}
            finished={index < digest.sets.length}
            crowded={sets.length > 3}
          />
        ))}
      </View>
    </View>
  ));
}
