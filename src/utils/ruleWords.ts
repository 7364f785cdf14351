import {t} from 'i18next';
import {SPORTS} from '../constants/sports';
import {deciderTarget} from '../engine';
import type {Rules} from '../models/rules';
import type {Sport} from '../models/sport';
import {phrases} from './phrases';

/** Where star point is played, no-ad goes by the name of golden point. */
export const noAdName = (sport: Sport) =>
  t(
    SPORTS[sport].extras.includes('starPoint')
      ? 'rule.goldenPoint'
      : 'rule.noAd',
  );

function mainRule(sport: Sport, rules: Rules) {
  if (rules.kind === 'rally')
    return t('ruleWords.target', {count: rules.target});
  if (rules.noAd) return noAdName(sport);
  return t(rules.starPoint ? 'rule.starPoint' : 'rule.deuce');
}

const length = (rules: Rules) => t('ruleWords.bestOf', {count: rules.bestOf});

const setDetails = ({tiebreak, matchTiebreak, finalSet}: Rules) => [
  !tiebreak && t('ruleWords.noTiebreak'),
  matchTiebreak
    ? t('race.matchTiebreak')
    : finalSet !== 'same' && t(`ruleWords.finalSet.${finalSet}`),
];

const rallyDetails = (rules: Rules) => [
  rules.winBy === 1 && t('ruleWords.winBy', {count: 1}),
  rules.cap !== null && t('ruleWords.cap', {count: rules.cap}),
  deciderTarget(rules) < rules.target &&
    t('ruleWords.decider', {count: deciderTarget(rules)}),
];

const sideOut = (rules: Rules) =>
  rules.scoring === 'sideOut' && t('rule.sideOut');

/** A line breaks between rules, never inside one. */
const ruleList = (...rules: (string | false)[]) =>
  phrases(...rules)
    .map(rule => rule.replaceAll(' ', '\u00A0'))
    .join('\u00A0· ');

/** Short enough for a row of the sport picker. */
export const rulesInBrief = (sport: Sport, rules: Rules) =>
  ruleList(mainRule(sport, rules), sideOut(rules), length(rules));

/** Everything but what goes without saying: tiebreaks at 6–6, a margin of two, singles. */
export const rulesInFull = (sport: Sport, rules: Rules) =>
  ruleList(
    mainRule(sport, rules),
    sideOut(rules),
    ...(rules.kind === 'gameSet' ? setDetails(rules) : rallyDetails(rules)),
    length(rules),
    rules.doubles && t('rule.doubles'),
  );
