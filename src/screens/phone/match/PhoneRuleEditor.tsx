import {t} from 'i18next';
import {PillButton} from '../../../components/PillButton';
import {ScorePreview} from '../../../components/score/ScorePreview';
import {TouchShield} from '../../../components/TouchShield';
import {useRuleEditor} from '../../../hooks/useRuleEditor';
import type {MatchRecord} from '../../../models/match';
import {PhoneFields} from '../parts/PhoneFields';
import {QuestionBody} from '../parts/QuestionSheet';

export function PhoneRuleEditor({
  record,
  onSaved,
}: {
  record: MatchRecord;
  onSaved(): void;
}) {
  const {question, ruleFields, firstServer, attempts, preview, save} =
    useRuleEditor(record, onSaved);
  if (question)
    return (
      <>
        <QuestionBody question={question} />
        <TouchShield />
      </>
    );
  return (
    <>
      <PhoneFields fields={[...ruleFields, firstServer]} attempts={attempts} />
      {preview && <ScorePreview {...preview} />}
      <PillButton label={t('action.save')} onPress={save} />
    </>
  );
}
