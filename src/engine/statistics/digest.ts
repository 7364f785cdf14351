import type {Digest} from '../../models/digest';
import {otherSide, type Side} from '../../models/side';
import {playThrough} from '../play';
import {positionOf} from '../position';
import {isBreakPoint} from '../stakes';
import type {MatchSetup} from '../state';

const counter = () => ({me: 0, opp: 0});

/** One match's set results and totals. It counts rallies, also those that score nothing on a side-out. */
export function digestOf(setup: MatchSetup, winners: readonly Side[]): Digest {
  const totals = {
    won: counter(),
    served: counter(),
    wonOnServe: counter(),
    breakPoints: counter(),
    breaks: counter(),
    longestStreak: counter(),
  };
  let streak = 0;

  const end = playThrough(setup, winners, (state, book, winner) => {
    const server = state.serve.side;
    totals.won[winner]++;
    totals.served[server]++;
    if (winner === server) totals.wonOnServe[server]++;
    if (isBreakPoint(state, book)) {
      totals.breakPoints[otherSide(server)]++;
      if (winner !== server) totals.breaks[winner]++;
    }
    streak = winners[state.rallies - 1] === winner ? streak + 1 : 1;
    totals.longestStreak[winner] = Math.max(
      totals.longestStreak[winner],
      streak,
    );
  });

  const {score, openSet} = positionOf(end.state, end.book);
  return {sets: score.sets, openSet, ...totals};
}
