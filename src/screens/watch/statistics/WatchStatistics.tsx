import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Label} from '../../../components/Label';
import {useEmptyMessage} from '../../../hooks/useEmptyMessage';
import {useStatistics} from '../../../hooks/useStatistics';
import {writeRate, writeRecord} from '../../../utils/figures';
import {FigureTiles} from '../parts/FigureTiles';
import {WatchFields} from '../parts/WatchFields';
import {WatchPage} from '../parts/WatchPage';
import {WatchNote} from '../parts/WatchText';

export function WatchStatistics() {
  const {t} = useTranslation();
  const {filter, finished, overview, figures} = useStatistics();
  const emptyMessage = useEmptyMessage(t('statistics.empty'));

  return (
    <WatchPage title={t('statistics.title')}>
      <WatchFields fields={[filter]} />
      {finished.length === 0 ? (
        <View className="pt-2">
          <WatchNote>{emptyMessage}</WatchNote>
        </View>
      ) : (
        <>
          <View accessible className="pt-1">
            <View className="flex-row flex-wrap items-baseline justify-center gap-x-1.5">
              <Label size="title" weight="bold" tone="meText">
                {writeRate(overview.matches)}
              </Label>
              <Label size="small" weight="medium">
                {t('statistics.winRate')}
              </Label>
            </View>
            <WatchNote>{writeRecord(overview.matches)}</WatchNote>
          </View>
          <FigureTiles figures={figures} />
        </>
      )}
    </WatchPage>
  );
}
