import * as z from 'zod';
import {matchSchema, pointOf, timeOf, type MatchRecord} from '../models/match';
import {rulesSchema} from '../models/rules';
import {serveChoiceSchema} from '../models/serve';
import type {Side} from '../models/side';
import {workoutSummarySchema} from '../models/workout';

export const packedPointsSchema = z.object({
  /** For each rally M or O, its winner, then the milliseconds since the one before in base 36. */
  rallies: z.string().regex(/^(?:[MO]-?[0-9a-z]{1,9})*$/),
  choices: z.array(serveChoiceSchema),
});

export const packedMatchSchema = z.object({
  match: matchSchema,
  rules: rulesSchema,
  points: packedPointsSchema,
  workout: workoutSummarySchema.nullable(),
});
export type PackedMatch = z.infer<typeof packedMatchSchema>;

const ralliesIn = ({points}: PackedMatch) =>
  points.rallies.match(/[MO][^MO]*/g) ?? [];
const winnerOf = (rally: string): Side =>
  rally.startsWith('M') ? 'me' : 'opp';

export const packedWinners = (packed: PackedMatch) =>
  ralliesIn(packed).map(winnerOf);

export function packMatch({
  match,
  rules,
  points,
  choices,
  workout,
}: MatchRecord): PackedMatch {
  let previous = Date.parse(match.startedAt);
  let rallies = '';
  for (const point of points) {
    const at = timeOf(point);
    rallies +=
      (point.winner === 'me' ? 'M' : 'O') + (at - previous).toString(36);
    previous = at;
  }
  return {match, rules, points: {rallies, choices}, workout};
}

export function unpackMatch(packed: PackedMatch): MatchRecord {
  const {match, rules, workout} = packed;
  let at = Date.parse(match.startedAt);
  const points = ralliesIn(packed).map((rally, seq) => {
    at += parseInt(rally.slice(1), 36);
    return pointOf(match.id, seq, winnerOf(rally), new Date(at).toISOString());
  });
  return {match, rules, points, choices: packed.points.choices, workout};
}
