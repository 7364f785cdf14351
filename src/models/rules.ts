import * as z from 'zod';

export const TARGETS = [11, 15, 21, 25] as const;
const targetSchema = z.literal(TARGETS);

/** One schema for setup, mid-match edits, storage and sync.  */
export const rulesSchema = z
  .object({
    id: z.string(),
    kind: z.enum(['gameSet', 'rally']),
    bestOf: z.literal([1, 3, 5, 7]),
    doubles: z.boolean().default(false),

    noAd: z.boolean(),
    starPoint: z.boolean().default(false),
    tiebreak: z.boolean(),
    tiebreakTo: z.int().positive(),
    matchTiebreak: z.boolean(),
    matchTiebreakTo: z.int().positive(),
    finalSet: z.enum(['same', 'advantage', 'tiebreak10']).default('same'),

    target: targetSchema,
    decidingTarget: targetSchema.nullable().default(null),
    winBy: z.literal([1, 2]),
    cap: z.int().nullable(),
    scoring: z.enum(['rally', 'sideOut']).default('rally'),
  })
  .refine(
    ({kind, cap, target}) => kind !== 'rally' || cap === null || cap > target,
    {path: ['cap'], error: 'capTooLow'},
  )
  .refine(({noAd, starPoint}) => !(noAd && starPoint), {
    path: ['starPoint'],
    error: 'Star point excludes no-ad',
  });

export type Rules = z.infer<typeof rulesSchema>;
