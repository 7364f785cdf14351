import * as z from 'zod';

const workoutFiguresSchema = z.object({
  avgHr: z.int().nullable(),
  maxHr: z.int().nullable(),
  activeKcal: z.number().nullable(),
  /** Active and resting burn together, from a platform that cannot tell them apart. */
  totalKcal: z.number().nullable(),
});
export type WorkoutFigures = z.infer<typeof workoutFiguresSchema>;

export const workoutSummarySchema = workoutFiguresSchema.extend({
  id: z.string(),
  matchId: z.string(),
  /** The match time that the figures cover, which weighs them when a reopened match adds more. */
  coveredSec: z.int().nonnegative(),
});
export type WorkoutSummary = z.infer<typeof workoutSummarySchema>;

export const workoutStatusSchema = z.enum([
  'off',
  'running',
  'recorded',
  'notRecorded',
]);
