import {v4 as uuid} from 'uuid';
import {asPlayed, durationOf, replay, type Position} from '../../engine';
import {pointOf, type Match, type MatchRecord} from '../../models/match';
import type {MatchForm} from '../../models/matchForm';
import type {Side} from '../../models/side';
import type {Sport} from '../../models/sport';

export interface ScoredMatch {
  record: MatchRecord;
  position: Position;
}

export const now = () => new Date().toISOString();

export const withMatch = (
  record: MatchRecord,
  changes: Partial<Match>,
): MatchRecord => ({...record, match: {...record.match, ...changes}});

export function newRecord(
  sport: Sport,
  {rules, firstServerChoice, opponentLabel, workoutOn, hintsOn}: MatchForm,
): MatchRecord {
  const id = uuid();
  const toss = Math.random() < 0.5 ? 'me' : 'opp';
  const match: Match = {
    id,
    sport,
    rulesId: id,
    opponentLabel,
    firstServer: firstServerChoice === 'random' ? toss : firstServerChoice,
    firstServerChoice,
    state: 'inProgress',
    winner: null,
    startedAt: now(),
    endedAt: null,
    durationSec: 0,
    hintsOn,
    workoutId: null,
    workoutStatus: workoutOn ? 'running' : 'off',
  };
  return {match, rules: {...rules, id}, points: [], choices: [], workout: null};
}

export const withPoint = (
  record: MatchRecord,
  winner: Side,
  at: string,
): MatchRecord => ({
  ...record,
  points: [
    ...record.points,
    pointOf(record.match.id, record.points.length, winner, at),
  ],
});

/** Keeps the first `count` points and the choices made up to then. */
export const cutTo = (record: MatchRecord, count: number): MatchRecord => ({
  ...record,
  points: record.points.slice(0, count),
  choices: record.choices.filter(choice => choice.after <= count),
});

export function underNewId({
  match,
  rules,
  points,
  choices,
  workout,
}: MatchRecord): MatchRecord {
  const id = uuid();
  return {
    match: {...match, id, rulesId: id, workoutId: workout && id},
    rules: {...rules, id},
    points: points.map(({seq, winner, at}) => pointOf(id, seq, winner, at)),
    choices,
    workout: workout && {...workout, id, matchId: id},
  };
}

/** Replays the points and brings the fields that follow from them up to date. */
export function scored(record: MatchRecord): ScoredMatch {
  const position = replay(...asPlayed(record));
  const {winner} = position;
  const ending: Partial<Match> =
    winner && record.match.state === 'inProgress'
      ? {state: 'finished', endedAt: now()}
      : {};
  const durationSec = durationOf(record.match.startedAt, record.points);
  return {
    record: withMatch(record, {winner, durationSec, ...ending}),
    position,
  };
}
