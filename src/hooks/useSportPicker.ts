import {t} from 'i18next';
import {SPORT_IDS, type Sport} from '../models/sport';
import {isInPlay} from '../store/live/liveMatch';
import {rulesInBrief} from '../utils/ruleWords';
import {useEndMatch} from './useEndMatch';
import {useQuestion} from './useQuestion';
import {useSettings, useTapside} from './useStores';

/** The seven sports with their last rules. Picking one first settles any match in play. */
export function useSportPicker(onPicked: (sport: Sport) => void) {
  const {live} = useTapside();
  const lastRules = useSettings(state => state.lastRulesBySport);
  const {question, ask} = useQuestion();
  const askToEnd = useEndMatch(ask);

  function pick(sport: Sport) {
    const goOn = () => {
      live.getState().dismiss();
      onPicked(sport);
    };
    if (isInPlay(live.getState())) askToEnd(t('picker.inPlay'), goOn);
    else goOn();
  }

  const sports = SPORT_IDS.map(sport => ({
    sport,
    name: t(`sport.${sport}`),
    rules: rulesInBrief(sport, lastRules[sport]),
    pick: () => pick(sport),
  }));
  return {sports, question};
}
