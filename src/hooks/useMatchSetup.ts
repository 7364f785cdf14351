import {t} from 'i18next';
import {useController} from 'react-hook-form';
import {toggleField} from '../components/form/fields';
import {firstServerChoiceSchema} from '../models/match';
import type {Sport} from '../models/sport';
import {rulesInFull} from '../utils/ruleWords';
import {useMatchForm} from './matchForm/useMatchForm';
import {useTapside} from './useStores';

/** Match setup, filled in from the sport's last rules and the defaults in Settings. */
export function useMatchSetup(sport: Sport, onStarted: () => void) {
  const {live, settings, offersWorkout} = useTapside();
  const {lastRulesBySport, defaultOpponent, workoutDefault, hintsDefault} =
    settings.getState();

  const {form, rules, fields} = useMatchForm(
    sport,
    {
      rules: lastRulesBySport[sport],
      firstServerChoice: 'me',
      opponentLabel: defaultOpponent,
      workoutOn: workoutDefault,
      hintsOn: hintsDefault,
    },
    firstServerChoiceSchema.options,
  );
  const {control} = form;
  const {field: workout} = useController({control, name: 'workoutOn'});
  const {field: hints} = useController({control, name: 'hintsOn'});

  return {
    ...fields,
    control,
    title: t(`sport.${sport}`),
    rulesInWords: rulesInFull(sport, rules),
    options: [
      ...(offersWorkout
        ? [toggleField(t('setup.workout'), workout.value, workout.onChange)]
        : []),
      toggleField(t('setup.hints'), hints.value, hints.onChange),
    ],
    /** Rises with each tap on Start, so that a screen can bring an error into view again. */
    attempts: form.formState.submitCount,
    start: form.handleSubmit(async values => {
      await live.getState().start(sport, values);
      onStarted();
    }),
  };
}
