import * as z from 'zod';

export const SPORT_IDS = [
  'tennis',
  'padel',
  'badminton',
  'pickleball',
  'squash',
  'tabletennis',
  'beachvolley',
] as const;
export const sportSchema = z.enum(SPORT_IDS);
export type Sport = z.infer<typeof sportSchema>;
