import {SIDE_OUT_DOUBLES, SPORTS, type SportProfile} from '../constants/sports';
import {CHANGEOVERS, type ChangeoverRule} from './changeovers';
import {COURTS, type CourtRule} from './serve/court';
import {OPENERS, type OpenerRule} from './serve/opener';
import {PARTNERS, type PartnerRule} from './serve/partner';
import {ROTATIONS, type Rotation} from './serve/rotation';
import type {MatchSetup} from './state';

/** A sport's row with its names looked up, so that the replay never asks which sport it plays. */
export interface RuleBook extends Pick<SportProfile, 'unit' | 'choices'> {
  onlyServerScores: boolean;
  numbersServers: boolean;
  fixesReceivers: boolean;
  passesServe: Rotation;
  nextOpener: OpenerRule;
  court: CourtRule;
  partner: PartnerRule;
  changesEnds: ChangeoverRule;
}

export function ruleBookFor({sport, rules}: MatchSetup): RuleBook {
  const profile = SPORTS[sport];
  const onlyServerScores = rules.scoring === 'sideOut';
  const numbersServers = onlyServerScores && rules.doubles;
  const style = numbersServers
    ? {...profile.serve, ...SIDE_OUT_DOUBLES}
    : profile.serve;
  return {
    unit: profile.unit,
    choices: profile.choices,
    onlyServerScores,
    numbersServers,
    fixesReceivers: style.fixedReceivers === true,
    passesServe: ROTATIONS[style.rotation],
    nextOpener: OPENERS[style.opener],
    court: COURTS[style.court],
    partner: PARTNERS[style.partner],
    changesEnds: CHANGEOVERS[profile.changeover],
  };
}
