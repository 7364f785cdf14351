import type {Rules} from '../models/rules';
import type {Preferences} from '../models/settings';
import type {Sport} from '../models/sport';

export interface Preset {
  name:
    | 'standard'
    | 'fastSets'
    | 'oneSet'
    | 'goldenPoint'
    | 'starPoint'
    | 'toFifteen'
    | 'sideOutDoubles';
  rules: Rules;
}

const gameSet: Rules = {
  id: 'preset',
  kind: 'gameSet',
  bestOf: 3,
  doubles: false,
  noAd: false,
  starPoint: false,
  tiebreak: true,
  tiebreakTo: 7,
  matchTiebreak: false,
  matchTiebreakTo: 10,
  finalSet: 'same',
  target: 11,
  decidingTarget: null,
  winBy: 2,
  cap: null,
  scoring: 'rally',
};
const padel: Rules = {...gameSet, doubles: true};
const rally: Rules = {...gameSet, kind: 'rally'};

/** The first preset of a sport is its default. */
export const PRESETS: Record<Sport, [Preset, ...Preset[]]> = {
  tennis: [
    {name: 'standard', rules: gameSet},
    {name: 'fastSets', rules: {...gameSet, noAd: true, matchTiebreak: true}},
    {name: 'oneSet', rules: {...gameSet, bestOf: 1}},
  ],
  padel: [
    {name: 'standard', rules: padel},
    {name: 'goldenPoint', rules: {...padel, noAd: true}},
    {name: 'starPoint', rules: {...padel, starPoint: true}},
  ],
  badminton: [
    {name: 'standard', rules: {...rally, target: 21, cap: 30}},
    {name: 'toFifteen', rules: {...rally, target: 15, cap: 21}},
  ],
  pickleball: [
    {name: 'standard', rules: rally},
    {
      name: 'sideOutDoubles',
      rules: {...rally, scoring: 'sideOut', doubles: true},
    },
  ],
  squash: [{name: 'standard', rules: {...rally, bestOf: 5}}],
  tabletennis: [{name: 'standard', rules: {...rally, bestOf: 5}}],
  beachvolley: [
    {
      name: 'standard',
      rules: {...rally, target: 21, decidingTarget: 15, doubles: true},
    },
  ],
};

export const defaultRules = (sport: Sport) => PRESETS[sport][0].rules;

export const DEFAULT_PREFERENCES: Preferences = {
  phoneLayout: 'stacked',
  watchLayout: 'sideBySide',
  defaultOpponent: 'Opponent',
  workoutDefault: false,
  hintsDefault: true,
  appearance: 'system',
};
