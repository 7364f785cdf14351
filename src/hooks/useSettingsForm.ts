import {t} from 'i18next';
import {choiceField, toggleField} from '../components/form/fields';
import type {Action} from '../components/PillButton';
import {SCORE_LAYOUTS} from '../models/settings';
import {phrases} from '../utils/phrases';
import {useQuestion} from './useQuestion';
import {useHistory, useSettings, useTapside} from './useStores';

/** The settings that both devices offer. `peer` names the other device in the warning before deleting. */
export function useSettingsForm(peer: 'watch' | 'phone') {
  const {deleteAllData, offersWorkout, hasLink} = useTapside();
  const settings = useSettings(state => state);
  const historyIsLoaded = useHistory(state => state.loaded);
  const {question, ask} = useQuestion();

  const layout = (field: 'watchLayout' | 'phoneLayout', label: string) =>
    choiceField(
      label,
      settings[field],
      SCORE_LAYOUTS.map(value => [value, t(`settings.layout.${value}`)]),
      value => settings.change(field, value),
    );
  const toggle = (field: 'workoutDefault' | 'hintsDefault', label: string) =>
    toggleField(label, settings[field], on => settings.change(field, on));

  const warning = phrases(
    t('settings.deleteAllBody'),
    hasLink && t(`settings.deleteAllOn.${peer}`),
  ).join(' ');
  const deleteAll: Action = {
    label: t('settings.deleteAll'),
    variant: 'danger',
    disabled: !historyIsLoaded,
    onPress: () =>
      ask(t('settings.deleteAllTitle'), warning, [
        {label: t('action.delete'), variant: 'danger', onPress: deleteAllData},
      ]),
  };

  return {
    question,
    deleteAll,
    watchLayout: layout('watchLayout', t('settings.watchLayout')),
    phoneLayout: layout('phoneLayout', t('settings.phoneLayout')),
    defaults: [
      ...(offersWorkout || hasLink
        ? [toggle('workoutDefault', t('settings.workoutDefault'))]
        : []),
      toggle('hintsDefault', t('settings.hintsDefault')),
    ],
  };
}
