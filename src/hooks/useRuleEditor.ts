import {t} from 'i18next';
import type {Action} from '../components/PillButton';
import {asPlayed, previewRuleChange, type Position} from '../engine';
import type {MatchRecord} from '../models/match';
import {SIDES} from '../models/side';
import {writeServe} from '../utils/scoreboard';
import {writeOutcome, writePosition} from '../utils/scoreWords';
import {useMatchForm} from './matchForm/useMatchForm';
import {useQuestion} from './useQuestion';
import {useLiveMatch} from './useStores';

/** Edits the rules of the match in play. It shows the resulting score, and asks before dropping points. */
export function useRuleEditor(record: MatchRecord, onSaved: () => void) {
  const changeRules = useLiveMatch(state => state.changeRules);
  const {question, ask} = useQuestion();
  const {sport, opponentLabel, hintsOn} = record.match;
  const [setup, winners] = asPlayed(record);

  const {form, rules, firstServerChoice, fields} = useMatchForm(
    sport,
    {
      rules: setup.rules,
      firstServerChoice: setup.firstServer,
      opponentLabel,
      hintsOn,
      workoutOn: false,
    },
    SIDES,
  );
  const firstServer =
    firstServerChoice === 'random' ? setup.firstServer : firstServerChoice;
  const {position, surplus, carriedOver} = previewRuleChange(
    setup,
    {...setup, rules, firstServer},
    winners,
  );

  function saveAs({rallies}: Position) {
    changeRules({rules, firstServer, pointsKept: rallies});
    onSaved();
  }

  function save() {
    if (!surplus) return saveAs(position);
    const answer = (label: string, result: Position): Action => ({
      label,
      scores: writePosition(result),
      onPress: () => saveAs(result),
    });
    const answers = [answer(t('ruleEditor.remove'), position)];
    if (carriedOver)
      answers.push({
        ...answer(t('ruleEditor.carryOver'), carriedOver),
        variant: 'soft',
      });
    ask(
      t('ruleEditor.warningTitle'),
      t(`ruleEditor.surplus.${surplus.after}`, {count: surplus.count}),
      answers,
    );
  }

  return {
    ...fields,
    question,
    /** Null while the rules are invalid. */
    preview: form.formState.errors.rules
      ? null
      : {
          scores: writePosition(position),
          next: position.winner
            ? writeOutcome(position)
            : writeServe(record, position),
        },
    attempts: form.formState.submitCount,
    save: form.handleSubmit(save),
  };
}
