import {useShallow} from 'zustand/shallow';
import type {ScoredMatch} from '../store/live/record';
import {scoreboardOf, type Scoreboard} from '../utils/scoreboard';
import {useLiveMatch} from './useStores';

const boards = new WeakMap<ScoredMatch, Scoreboard>();

function boardOf(match: ScoredMatch) {
  const board = boards.get(match) ?? scoreboardOf(match.record, match.position);
  boards.set(match, board);
  return board;
}

/**
 * One part of the scoreboard, or null without a match. Each part of a Match screen asks for its own,
 * so a tap redraws only the parts that it changes.
 */
export const useScoreboard = <Part>(select: (board: Scoreboard) => Part) =>
  useLiveMatch(useShallow(({current}) => current && select(boardOf(current))));

export function useUndo() {
  const undo = useLiveMatch(state => state.undo);
  const disabled = useLiveMatch(state => !state.current?.position.rallies);
  return {disabled, onPress: undo};
}
