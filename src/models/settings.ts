import * as z from 'zod';
import type {Rules} from './rules';
import type {Sport} from './sport';

export const SCORE_LAYOUTS = ['sideBySide', 'stacked'] as const;
const layoutSchema = z.enum(SCORE_LAYOUTS);

export const preferencesSchema = z.object({
  phoneLayout: layoutSchema,
  watchLayout: layoutSchema,
  defaultOpponent: z.string(),
  workoutDefault: z.boolean(),
  hintsDefault: z.boolean(),
  appearance: z.enum(['system', 'light', 'dark']),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export interface Settings extends Preferences {
  lastRulesBySport: Record<Sport, Rules>;
}
