import {useTranslation} from 'react-i18next';
import {Afterwards} from '../../../components/Afterwards';
import {OUTCOME_HUE} from '../../../components/score/sideColors';
import {useMatchSummary} from '../../../hooks/useMatchSummary';
import type {MatchRecord} from '../../../models/match';
import {outcomeOf} from '../../../utils/scoreWords';
import {Comparison} from '../parts/Comparison';
import {InnerPage} from '../parts/InnerPage';
import {ResultPanel} from '../parts/ResultPanel';
import {Troubles} from '../parts/Troubles';

export function PhoneSummary({record}: {record: MatchRecord}) {
  const {t} = useTranslation();
  const {entry, done, undo} = useMatchSummary(record);
  return (
    <InnerPage
      title={t('summary.title')}
      hue={OUTCOME_HUE[outcomeOf(record.match)]}
      actions={undo ? [done, undo] : [done]}>
      <Troubles />
      <ResultPanel entry={entry} record={record} />
      <Afterwards>
        <Comparison entry={entry} />
      </Afterwards>
    </InnerPage>
  );
}
