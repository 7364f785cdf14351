import type {SetResult} from '../../models/digest';
import type {Rules} from '../../models/rules';
import {
  countOne,
  NIL_ALL,
  plusOne,
  type BySide,
  type Side,
} from '../../models/side';
import type {Format} from './format';
import {gameSet} from './gameSet';
import {isRaceOver, type Race} from './race';
import {rally} from './rally';

/** What a point can win, from least to most. */
export const PRIZES = ['game', 'set', 'match'] as const;
export type Prize = (typeof PRIZES)[number];

export interface Score {
  race: Race;
  points: BySide<number>;
  games: BySide<number>;
  setsWon: BySide<number>;
  sets: SetResult[];
  winner: Side | null;
}

const formatOf = (rules: Rules): Format =>
  rules.kind === 'gameSet' ? gameSet : rally;

export const setsToWin = (rules: Rules) => Math.ceil(rules.bestOf / 2);

/** The decider is the last set that can be played. */
export const isDecider = (rules: Rules, sets: SetResult[]) =>
  sets.length === rules.bestOf - 1;

export const openingScore = (rules: Rules): Score => ({
  race: formatOf(rules).nextRace(rules, NIL_ALL, isDecider(rules, [])),
  points: {me: 0, opp: 0},
  games: NIL_ALL,
  setsWon: NIL_ALL,
  sets: [],
  winner: null,
});

/** Only `points` is ever changed in place. */
export const copyOf = (score: Score): Score => ({
  ...score,
  points: {me: score.points.me, opp: score.points.opp},
});

/** The set in play, as it stands. */
export const currentSet = ({race, games, points}: Score, rules: Rules) =>
  formatOf(rules).setResult(race, games, points);

/** Gives `side` a point and returns the most that it won by it. */
export function addPoint(score: Score, side: Side, rules: Rules): Prize | null {
  countOne(score.points, side);
  return isRaceOver(score.race, score.points)
    ? addGame(score, side, rules)
    : null;
}

function addGame(score: Score, side: Side, rules: Rules): Prize {
  const format = formatOf(rules);
  score.games = plusOne(score.games, side);
  const prize = format.isSetOver(score.race, score.games)
    ? addSet(score, side, rules)
    : 'game';
  score.points = {me: 0, opp: 0};
  score.race = format.nextRace(
    rules,
    score.games,
    isDecider(rules, score.sets),
  );
  return prize;
}

function addSet(score: Score, side: Side, rules: Rules): Prize {
  score.sets = [...score.sets, currentSet(score, rules)];
  score.setsWon = plusOne(score.setsWon, side);
  score.games = NIL_ALL;
  if (score.setsWon[side] < setsToWin(rules)) return 'set';
  score.winner = side;
  return 'match';
}
