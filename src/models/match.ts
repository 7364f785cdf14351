import * as z from 'zod';
import type {Rules} from './rules';
import type {ServeChoice} from './serve';
import {sideSchema, type Side} from './side';
import {sportSchema} from './sport';
import {workoutStatusSchema, type WorkoutSummary} from './workout';

export const matchIdSchema = z.uuid();

export const firstServerChoiceSchema = z.enum(['me', 'opp', 'random']);

export const matchSchema = z.object({
  id: matchIdSchema,
  sport: sportSchema,
  rulesId: z.string(),
  opponentLabel: z.string(),
  firstServer: sideSchema,
  firstServerChoice: firstServerChoiceSchema,
  state: z.enum(['inProgress', 'finished', 'abandoned']),
  winner: sideSchema.nullable(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
  durationSec: z.int().nonnegative(),
  hintsOn: z.boolean(),
  workoutId: z.string().nullable(),
  workoutStatus: workoutStatusSchema,
});
export type Match = z.infer<typeof matchSchema>;

/** One rally. Under side-out scoring its winner may not have scored. */
export interface Point {
  id: string;
  matchId: string;
  seq: number;
  winner: Side;
  at: string;
}

export const pointOf = (
  matchId: string,
  seq: number,
  winner: Side,
  at: string,
): Point => ({
  id: `${matchId}/${seq}`,
  matchId,
  seq,
  winner,
  at,
});

const times = new WeakMap<Point, number>();

/** In milliseconds. Every tap goes over all of a match's points, so each is parsed only once. */
export function timeOf(point: Point) {
  let time = times.get(point);
  if (time === undefined) times.set(point, (time = Date.parse(point.at)));
  return time;
}

/** A match with everything that it owns. */
export interface MatchRecord {
  match: Match;
  rules: Rules;
  points: Point[];
  choices: ServeChoice[];
  workout: WorkoutSummary | null;
}
