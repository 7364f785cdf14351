import * as z from 'zod';
import {matchIdSchema} from '../models/match';
import {rulesSchema} from '../models/rules';
import {preferencesSchema} from '../models/settings';
import {sportSchema} from '../models/sport';
import {stamped} from '../models/syncUnit';
import {packedMatchSchema} from '../storage/packedMatch';

export const unitSchema = z.discriminatedUnion('kind', [
  stamped(packedMatchSchema)
    .extend({kind: z.literal('match'), id: matchIdSchema})
    .refine(
      ({id, value: {match}}) => match.id === id && match.state !== 'inProgress',
    ),
  stamped(z.string()).extend({kind: z.literal('label'), id: matchIdSchema}),
  stamped(z.null()).extend({kind: z.literal('deletion'), id: matchIdSchema}),
  stamped(preferencesSchema.partial())
    .extend({kind: z.literal('setting'), id: preferencesSchema.keyof()})
    .refine(({id, value}) => Object.keys(value).join() === id),
  stamped(rulesSchema).extend({kind: z.literal('lastRules'), id: sportSchema}),
]);
export type Unit = z.infer<typeof unitSchema>;

type Unstamped<Each> = Each extends unknown ? Omit<Each, 'stamp'> : never;
export type Edit = Unstamped<Unit>;
