import * as z from 'zod';
import {matchIdSchema} from '../models/match';
import {opponentLabelSchema} from '../models/opponent';
import {rulesSchema} from '../models/rules';
import {preferencesSchema} from '../models/settings';
import {sportSchema} from '../models/sport';
import {stamped} from '../models/stamp';
import {packedMatchSchema, type PackedMatch} from '../storage/packedMatch';

/** The last instant that a Date can hold. A later stamp could never be outranked. */
const END_OF_TIME = 8.64e15;

const isName = (label: string) => opponentLabelSchema.safeParse(label).success;

const isSavedMatch = ({match, points}: PackedMatch) =>
  match.state === (match.winner ? 'finished' : 'abandoned') &&
  points.rallies !== '' &&
  isName(match.opponentLabel);

export const unitSchema = z
  .discriminatedUnion('kind', [
    stamped(packedMatchSchema.refine(isSavedMatch))
      .extend({kind: z.literal('match'), id: matchIdSchema})
      .refine(({id, value}) => value.match.id === id),
    stamped(opponentLabelSchema).extend({
      kind: z.literal('label'),
      id: matchIdSchema,
    }),
    stamped(z.null()).extend({kind: z.literal('deletion'), id: matchIdSchema}),
    stamped(
      preferencesSchema
        .extend({defaultOpponent: opponentLabelSchema})
        .partial(),
    )
      .extend({kind: z.literal('setting'), id: preferencesSchema.keyof()})
      .refine(({id, value}) => Object.keys(value).join() === id),
    stamped(rulesSchema).extend({
      kind: z.literal('lastRules'),
      id: sportSchema,
    }),
  ])
  .refine(({stamp}) => stamp.updatedAt < END_OF_TIME);
export type Unit = z.infer<typeof unitSchema>;

type Unstamped<Each> = Each extends unknown ? Omit<Each, 'stamp'> : never;
export type Edit = Unstamped<Unit>;
