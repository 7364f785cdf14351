import type {ColorRole} from '../../constants/tokens';
import type {BySide} from '../../models/side';
import type {Outcome} from '../../utils/scoreWords';
import type {Tone} from '../Label';

/** Lime is always me, and periwinkle always the opponent. */
export const SIDE_FILL: BySide<string> = {me: 'bg-me', opp: 'bg-opp'};

export const OUTCOME_TONE: Record<Outcome, Tone> = {
  won: 'meText',
  lost: 'oppText',
  unfinished: 'quiet',
};

export const OUTCOME_HUE: Record<Outcome, ColorRole> = {
  won: 'me',
  lost: 'oppGlow',
  unfinished: 'outline',
};

/** Where a mark stands for a side, mine is also round and the opponent's square. */
export const SIDE_MARK: BySide<string> = {
  me: 'rounded-full bg-me',
  opp: 'rounded-mark bg-opp',
};
