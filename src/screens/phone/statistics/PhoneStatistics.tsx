import {useTranslation} from 'react-i18next';
import {Afterwards} from '../../../components/Afterwards';
import {useEmptyMessage} from '../../../hooks/useEmptyMessage';
import {useStatistics} from '../../../hooks/useStatistics';
import {Card} from '../parts/Card';
import {Chips} from '../parts/Chips';
import {EmptyState} from '../parts/EmptyState';
import {StatTiles} from '../parts/StatTiles';
import {TabPage} from '../parts/TabPage';
import {HeadToHead} from './HeadToHead';
import {MonthChart} from './MonthChart';
import {RateRow} from './RateRow';
import {RecentForm} from './RecentForm';
import {WinRateCard} from './WinRateCard';

export function PhoneStatistics() {
  const {t} = useTranslation();
  const {sport, filter, finished, overview, figures} = useStatistics();
  const emptyMessage = useEmptyMessage(t('statistics.empty'));

  return (
    <TabPage title={t('statistics.title')} hue="oppGlow">
      <Chips field={filter} />
      {finished.length === 0 ? (
        emptyMessage !== null && (
          <EmptyState
            icons={['statistics', sport ?? 'matches']}
            message={emptyMessage}
          />
        )
      ) : (
        <>
          <WinRateCard matches={overview.matches} />
          <StatTiles figures={figures} />
          <Afterwards>
            <MonthChart finished={finished} />
            <RecentForm recent={overview.recent} />
            <Card title={t('statistics.serveAndReturn')}>
              <RateRow
                label={t('statistics.onServe')}
                results={overview.serve}
              />
              <RateRow
                label={t('statistics.onReturn')}
                results={overview.return}
              />
            </Card>
            <HeadToHead finished={finished} />
          </Afterwards>
        </>
      )}
    </TabPage>
  );
}
