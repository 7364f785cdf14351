import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {PillButton} from '../../../components/PillButton';
import {Tappable} from '../../../components/Tappable';
import {useMatchSummary} from '../../../hooks/useMatchSummary';
import type {MatchRecord} from '../../../models/match';
import {WatchResult} from '../parts/WatchResult';

/** Undo is about where it was during play, for the player who mis-tapped match point. */
export function WatchSummary({record}: {record: MatchRecord}) {
  const {entry, done, undo} = useMatchSummary(record);
  return (
    <WatchResult
      entry={entry}
      workout={record.workout}
      actions={
        <View className="flex-row justify-center gap-1">
          {undo && (
            <Tappable
              aria-label={undo.label}
              disabled={undo.disabled}
              onPress={undo.onPress}
              className="size-12 items-center justify-center rounded-full bg-soft">
              <Icon name="undo" size={24} />
            </Tappable>
          )}
          <PillButton {...done} className={undo ? 'min-w-20' : 'min-w-28'} />
        </View>
      }
    />
  );
}
