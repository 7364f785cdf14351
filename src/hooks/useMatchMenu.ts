import {t} from 'i18next';
import {toggleField} from '../components/form/fields';
import type {IconName} from '../components/Icon';
import {NIL_ALL} from '../models/side';
import type {ScoredMatch} from '../store/live/record';
import type {Figure} from '../utils/figures';
import {dotted} from '../utils/phrases';
import {nameOfSet, writeScore, writeSet} from '../utils/scoreWords';
import {serveChoiceField} from './serveChoiceField';
import {useEndMatch} from './useEndMatch';
import {useQuestion} from './useQuestion';
import {useLiveMatch, useTapside} from './useStores';

/** The in-match menu. What changes the score also closes it, so the player sees the result. */
export function useMatchMenu(
  {record, position}: ScoredMatch,
  onClose: () => void,
) {
  const {undo, redo, reset, choose, setHints} = useTapside().live.getState();
  const canRedo = useLiveMatch(state => state.undone.length > 0);
  const {question, ask} = useQuestion();
  const askToEnd = useEndMatch(ask);
  const {sport, hintsOn, workoutStatus} = record.match;
  const hasPoints = position.rallies > 0;

  const item = (
    label: string,
    icon: IconName,
    onPress: () => void,
    enabled = true,
  ) => ({label, icon, onPress, disabled: !enabled});
  const thenClose = (change: () => void) => () => {
    change();
    onClose();
  };
  const askToReset = () =>
    ask(t('menu.resetTitle'), t('menu.resetBody'), [
      {label: t('menu.reset'), variant: 'danger', onPress: thenClose(reset)},
    ]);

  const {sets} = position.score;
  const setHistory: Figure[] = [
    ...sets.map((set, index) => ({
      label: nameOfSet(sport, index),
      value: writeSet(set),
    })),
    {
      label: dotted(nameOfSet(sport, sets.length), t('menu.inPlay')),
      value: position.openSet
        ? writeSet(position.openSet)
        : writeScore(NIL_ALL),
    },
  ];

  return {
    question,
    setHistory,
    undo: item(t('match.undo'), 'undo', thenClose(undo), hasPoints),
    redo: item(t('menu.redo'), 'redo', thenClose(redo), canRedo),
    reset: item(t('menu.reset'), 'reset', askToReset, hasPoints),
    end: item(t('menu.endMatch'), 'end', () =>
      askToEnd(t('menu.endTitle'), onClose),
    ),
    serveChoices: position.choices.map(offer =>
      serveChoiceField(sport, offer, choose),
    ),
    hints: toggleField(t('setup.hints'), hintsOn, setHints),
    workoutNote:
      workoutStatus === 'notRecorded' ? t('workout.notRecorded') : null,
  };
}
