import {shallow} from 'zustand/vanilla/shallow';
import {createStore} from 'zustand/vanilla';
import {DEFAULT_PREFERENCES, defaultRules} from '../constants/presets';
import type {Rules} from '../models/rules';
import {
  preferencesSchema,
  type Preferences,
  type Settings,
} from '../models/settings';
import {SPORT_IDS, type Sport} from '../models/sport';
import type {Database} from '../storage/database';
import type {Replica} from '../sync/replica';
import type {Edit} from '../sync/units';

export interface SettingsState extends Settings {
  change<Field extends keyof Preferences>(
    field: Field,
    value: Preferences[Field],
  ): void;
  rememberRules(sport: Sport, rules: Rules): void;
  reset(): void;
}

const settingEdit = (
  id: keyof Preferences,
  value: Preferences[keyof Preferences],
): Edit => ({kind: 'setting', id, value: {[id]: value}});
const rulesEdit = (id: Sport, value: Rules): Edit => ({
  kind: 'lastRules',
  id,
  value,
});

function readSettings(db: Database): Settings {
  const lastRules = SPORT_IDS.map(sport => [
    sport,
    db.lastRules.get(sport)?.value ?? defaultRules(sport),
  ]);
  const changed = [...db.settings.values()].map(setting => setting.value);
  return Object.assign(
    {lastRulesBySport: Object.fromEntries(lastRules)},
    DEFAULT_PREFERENCES,
    ...changed,
  );
}

export function createSettingsStore(db: Database, replica: Replica) {
  const store = createStore<SettingsState>((_set, get) => ({
    ...readSettings(db),
    change: (field, value) => replica.edit([settingEdit(field, value)]),
    rememberRules(sport, rules) {
      if (!shallow(rules, get().lastRulesBySport[sport]))
        replica.edit([rulesEdit(sport, rules)]);
    },
    reset: () =>
      replica.edit([
        ...preferencesSchema
          .keyof()
          .options.map(field => settingEdit(field, DEFAULT_PREFERENCES[field])),
        ...SPORT_IDS.map(sport => rulesEdit(sport, defaultRules(sport))),
      ]),
  }));

  replica.subscribe(changed => {
    if (changed.some(({kind}) => kind === 'setting' || kind === 'lastRules'))
      store.setState(readSettings(db));
  });
  return store;
}
