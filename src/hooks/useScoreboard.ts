import {useMemo} from 'react';
import {scoreboardOf} from '../utils/scoreboard';
import {useLiveMatch} from './useStores';

/** What a Match screen draws, and what its zones and its Undo do. Null without a match. */
export function useScoreboard() {
  const current = useLiveMatch(state => state.current);
  const score = useLiveMatch(state => state.score);
  const undo = useLiveMatch(state => state.undo);
  return useMemo(
    () =>
      current && {
        board: scoreboardOf(current.record, current.position),
        canUndo: current.position.rallies > 0,
        score,
        undo,
      },
    [current, score, undo],
  );
}
