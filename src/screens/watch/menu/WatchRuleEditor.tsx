import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/PillButton';
import {ScorePreview} from '../../../components/score/ScorePreview';
import {useRuleEditor} from '../../../hooks/useRuleEditor';
import type {MatchRecord} from '../../../models/match';
import {WatchFields} from '../parts/WatchFields';
import {WatchPage} from '../parts/WatchPage';
import {WithQuestion} from '../parts/WithQuestion';

interface Props {
  record: MatchRecord;
  onSaved(): void;
  onCancel(): void;
}

export function WatchRuleEditor({record, onSaved, onCancel}: Props) {
  const {t} = useTranslation();
  const {question, ruleFields, firstServer, attempts, preview, save} =
    useRuleEditor(record, onSaved);

  return (
    <WithQuestion question={question}>
      <WatchPage title={t('menu.editRules')}>
        <WatchFields
          fields={[...ruleFields, firstServer]}
          attempts={attempts}
        />
        {preview && <ScorePreview {...preview} />}
        <PillButton label={t('action.save')} variant="lime" onPress={save} />
        <PillButton
          label={t('action.cancel')}
          variant="soft"
          onPress={onCancel}
        />
      </WatchPage>
    </WithQuestion>
  );
}
