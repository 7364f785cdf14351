import * as z from 'zod';
import {firstServerChoiceSchema} from './match';
import {opponentLabelSchema} from './opponent';
import {rulesSchema} from './rules';

/** What Match setup and the mid-match rule editor ask for. */
export const matchFormSchema = z.object({
  rules: rulesSchema,
  firstServerChoice: firstServerChoiceSchema,
  opponentLabel: opponentLabelSchema,
  workoutOn: z.boolean(),
  hintsOn: z.boolean(),
});
export type MatchForm = z.infer<typeof matchFormSchema>;
