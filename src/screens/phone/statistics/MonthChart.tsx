import {t} from 'i18next';
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {Label} from '../../../components/Label';
import {
  monthlyResults,
  rateOf,
  type MonthResult,
} from '../../../engine/statistics';
import type {HistoryEntry} from '../../../models/digest';
import {writeRate, writeRecord} from '../../../utils/figures';
import {writeDate} from '../../../utils/time';
import {Card, useCardWidth} from '../parts/Card';
import {RoundButton} from '../parts/RoundButton';
import {MonthBars} from './MonthBars';

const MONTHS_SHOWN = 6;

/** Half a year at a time, latest first, so that five years read as well as one month. */
export function MonthChart({finished}: {finished: HistoryEntry[]}) {
  const width = useCardWidth();
  const months = useMemo(() => monthlyResults(finished), [finished]);
  const lastPage = Math.ceil(months.length / MONTHS_SHOWN) - 1;
  const [pagesBack, setPagesBack] = useState(0);
  const page = Math.min(pagesBack, lastPage);

  const first = Math.max(months.length - (page + 1) * MONTHS_SHOWN, 0);
  const shown = months.slice(first, first + MONTHS_SHOWN);
  const years = [...new Set(shown.map(({month}) => month.getFullYear()))].join(
    '–',
  );
  const inWords = (result: MonthResult) =>
    `${writeDate(result.month, 'monthAndYear')}: ${rateOf(result) === null ? t('statistics.noMatches') : `${writeRate(result)}, ${writeRecord(result)}`}`;

  return (
    <Card title={t('statistics.byMonth')}>
      <View accessible role="img" aria-label={shown.map(inWords).join('. ')}>
        <MonthBars months={shown} width={width} />
      </View>
      <View className="flex-row items-center">
        {lastPage > 0 && (
          <RoundButton
            icon="back"
            label={t('statistics.earlier')}
            disabled={page === lastPage}
            onPress={() => setPagesBack(page + 1)}
          />
        )}
        <Label weight="medium" className="flex-1 text-center">
          {years}
        </Label>
        {lastPage > 0 && (
          <RoundButton
            icon="forward"
            label={t('statistics.later')}
            disabled={page === 0}
            onPress={() => setPagesBack(page - 1)}
          />
        )}
      </View>
    </Card>
  );
}
