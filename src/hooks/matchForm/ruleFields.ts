import {t} from 'i18next';
import {shallow} from 'zustand/shallow';
import {
  choiceField,
  toggleField,
  type Field,
} from '../../components/form/fields';
import {PRESETS} from '../../constants/presets';
import {SPORTS, type SportProfile} from '../../constants/sports';
import {TARGETS, type Rules} from '../../models/rules';
import type {Sport} from '../../models/sport';
import {noAdName} from '../../utils/ruleWords';

interface Draft {
  sport: Sport;
  rules: Rules;
  change(changes: Partial<Rules>): void;
  capError?: string;
}

/** The control goes below every target on purpose: the schema, not the stepper, says what is wrong. */
const CAP_RANGE = {min: 10, max: 99};
const USUAL_CAP = {11: 15, 15: 21, 21: 30, 25: 30};

const numbers = <Value extends number>(values: readonly Value[]) =>
  values.map(value => [value, String(value)] as const);

function deuceField({sport, rules, change}: Draft) {
  type Mode = 'deuce' | 'noAd' | 'starPoint';
  const modes: [Mode, string][] = [
    ['deuce', t('rule.deuce')],
    ['noAd', noAdName(sport)],
  ];
  if (SPORTS[sport].extras.includes('starPoint'))
    modes.push(['starPoint', t('rule.starPoint')]);
  const current =
    (['noAd', 'starPoint'] as const).find(mode => rules[mode]) ?? 'deuce';
  return choiceField<Mode>(t('rule.scoring'), current, modes, mode =>
    change({noAd: mode === 'noAd', starPoint: mode === 'starPoint'}),
  );
}

function gameSetFields(draft: Draft): Field[] {
  const {rules, change} = draft;
  return [
    deuceField(draft),
    toggleField(t('race.tiebreak'), rules.tiebreak, tiebreak =>
      change({tiebreak}),
    ),
    toggleField(t('race.matchTiebreak'), rules.matchTiebreak, matchTiebreak =>
      change({matchTiebreak}),
    ),
  ];
}

function rallyFields({rules, change, capError}: Draft): Field[] {
  const fields: Field[] = [
    choiceField(t('rule.target'), rules.target, numbers(TARGETS), target =>
      change({target}),
    ),
    choiceField(t('rule.winBy'), rules.winBy, numbers([1, 2]), winBy =>
      change({winBy}),
    ),
    toggleField(t('rule.cap'), rules.cap !== null, on =>
      change({cap: on ? USUAL_CAP[rules.target] : null}),
    ),
  ];
  if (rules.cap !== null) {
    fields.push({
      kind: 'stepper',
      label: t('rule.capAt'),
      value: rules.cap,
      ...CAP_RANGE,
      onChange: cap => change({cap}),
      error: capError,
    });
  }
  return fields;
}

/** Null for a rule that has no control of its own, or no effect beside the other rules. */
const EXTRA_FIELDS: Record<
  SportProfile['extras'][number],
  (draft: Draft) => Field | null
> = {
  doubles: ({rules, change}) =>
    toggleField(t('rule.doubles'), rules.doubles, doubles => change({doubles})),

  scoring: ({rules, change}) =>
    choiceField(
      t('rule.scoring'),
      rules.scoring,
      [
        ['rally', t('rule.rally')],
        ['sideOut', t('rule.sideOut')],
      ],
      scoring => change({scoring}),
    ),

  finalSet({rules, change}) {
    if (rules.matchTiebreak) return null;
    return choiceField(
      t('rule.finalSet'),
      rules.finalSet,
      [
        ['same', t('rule.same')],
        ['advantage', t('rule.advantage')],
        ['tiebreak10', t('rule.tiebreak10')],
      ],
      finalSet => change({finalSet}),
    );
  },

  decidingTarget({rules, change}) {
    const shorter = TARGETS.filter(target => target < rules.target);
    if (rules.bestOf === 1 || shorter.length === 0) return null;
    const current =
      shorter.find(target => target === rules.decidingTarget) ?? null;
    return choiceField(
      t('rule.decidingTarget'),
      current,
      [[null, t('rule.same')], ...numbers(shorter)],
      decidingTarget => change({decidingTarget}),
    );
  },

  starPoint: () => null,
};

export function ruleFields(draft: Draft): Field[] {
  const {sport, rules, change} = draft;
  return [
    ...(rules.kind === 'gameSet' ? gameSetFields(draft) : rallyFields(draft)),
    choiceField(
      t('rule.bestOf'),
      rules.bestOf,
      numbers(SPORTS[sport].bestOf),
      bestOf =>
        change({bestOf, matchTiebreak: rules.matchTiebreak && bestOf > 1}),
    ),
    {
      kind: 'fold',
      label: t('setup.moreRules'),
      fields: SPORTS[sport].extras.flatMap(
        extra => EXTRA_FIELDS[extra](draft) ?? [],
      ),
    },
  ];
}

/** Null for a sport with one format. No option is chosen while the rules match no preset. */
export function presetField({sport, rules, change}: Draft) {
  const presets = PRESETS[sport];
  if (presets.length === 1) return null;
  const current = presets.find(preset =>
    shallow(preset.rules, {...rules, id: preset.rules.id}),
  );
  return choiceField(
    t('preset.label'),
    current?.rules ?? rules,
    presets.map(preset => [preset.rules, t(`preset.name.${preset.name}`)]),
    change,
  );
}
