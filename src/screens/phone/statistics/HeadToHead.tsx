import {t} from 'i18next';
import {useMemo, useState} from 'react';
import {PillButton} from '../../../components/PillButton';
import {headToHead} from '../../../engine/statistics';
import type {HistoryEntry} from '../../../models/digest';
import {Card} from '../parts/Card';
import {RateRow} from './RateRow';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 20;

export function HeadToHead({finished}: {finished: HistoryEntry[]}) {
  const rivals = useMemo(() => headToHead(finished), [finished]);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <Card title={t('statistics.headToHead')}>
      {rivals.slice(0, shown).map(rival => (
        <RateRow key={rival.name} label={rival.name} results={rival} />
      ))}
      {rivals.length > shown && (
        <PillButton
          label={t('statistics.showMore')}
          variant="soft"
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </Card>
  );
}
