import {t} from 'i18next';
import {SPORTS} from '../constants/sports';
import type {Position} from '../engine';
import type {Digest, SetResult} from '../models/digest';
import type {Match} from '../models/match';
import {bothSides, type BySide} from '../models/side';
import type {Sport} from '../models/sport';

/** Written scores are always mine first. */
export const writeScore = ({me, opp}: BySide<number | string>) =>
  `${me}–${opp}`;

/** The points of a tiebreak that stood in for a whole set, or null for any other set. */
export const matchTiebreakOf = ({
  me,
  opp,
  tiebreakMe,
  tiebreakOpp,
}: SetResult) =>
  tiebreakMe !== null && tiebreakOpp !== null && me + opp <= 1
    ? {me: tiebreakMe, opp: tiebreakOpp}
    : null;

/** 6–4, 7–6(5), [10–8] for a match tiebreak, and 6–6(3–2) for a tiebreak that was not finished. */
export function writeSet(set: SetResult) {
  const {tiebreakMe: me, tiebreakOpp: opp} = set;
  if (me === null || opp === null) return writeScore(set);
  if (matchTiebreakOf(set)) return `[${writeScore({me, opp})}]`;
  return `${writeScore(set)}(${set.me === set.opp ? writeScore({me, opp}) : Math.min(me, opp)})`;
}

export const playedSets = ({
  sets,
  openSet,
}: Pick<Digest, 'sets' | 'openSet'>) => (openSet ? [...sets, openSet] : sets);

export const writeSets = (digest: Pick<Digest, 'sets' | 'openSet'>) =>
  playedSets(digest).map(writeSet);

/** For running text, with word joiners so that a line never breaks inside a score. */
export const setsInText = (digest: Digest) =>
  writeSets(digest).join(', ').replaceAll('–', '–\u2060');

/** Every set so far, and the points of a tennis or padel game in play. */
export function writePosition({score, openSet, calls, rallies}: Position) {
  const sets = writeSets({sets: score.sets, openSet});
  const showsPoints =
    rallies === 0 ||
    (score.race.kind === 'game' && bothSides(score.points) > 0);
  return showsPoints ? [...sets, writeScore(calls)] : sets;
}

/** Games in this set, or sets won where one race is the whole set. */
export const tallyOf = ({score: {race, games, setsWon}}: Position) =>
  race.kind === 'rally' || race.kind === 'matchTiebreak' ? setsWon : games;

/** "Set 1" or "Game 1", for index 0. */
export const nameOfSet = (sport: Sport, index: number) =>
  t(`unit.${SPORTS[sport].unit}`, {number: index + 1});

export const namesIn = ({opponentLabel}: Match): BySide<string> => ({
  me: t('side.me'),
  opp: opponentLabel,
});

export type Outcome = 'won' | 'lost' | 'unfinished';

export function outcomeOf({winner}: Pick<Match, 'winner'>): Outcome {
  if (winner === null) return 'unfinished';
  return winner === 'me' ? 'won' : 'lost';
}

export const writeOutcome = (match: Pick<Match, 'winner'>) =>
  t(`outcome.headline.${outcomeOf(match)}`);
