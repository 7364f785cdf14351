import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {Label} from '../../../components/Label';
import {PillButton} from '../../../components/PillButton';
import {groupByMonth} from '../../../engine/statistics';
import {useDeleteMatch} from '../../../hooks/useDeleteMatch';
import {useSportFilter} from '../../../hooks/useSportFilter';
import {useHistory, useReadFault} from '../../../hooks/useStores';
import type {HistoryEntry} from '../../../models/digest';
import {writeDate} from '../../../utils/time';
import {Backdrop} from '../parts/Backdrop';
import {Chips} from '../parts/Chips';
import {Note} from '../parts/Note';
import {QuestionSheet} from '../parts/QuestionSheet';
import {TabTitle, useTabScroll} from '../parts/TabPage';
import {usePhoneNavigation} from '../routes';
import {MatchCard} from './MatchCard';
import {NoMatches} from './NoMatches';
import {ResumeCard} from './ResumeCard';
import {SwipeToDelete} from './SwipeToDelete';

/** A match, or the start of the month that heads the matches after it. */
type Item = HistoryEntry | number;

const keyOf = (item: Item) =>
  typeof item === 'number' ? String(item) : item.match.id;

const Row = memo(function Row({
  item,
  onDelete,
}: {
  item: Item;
  onDelete(id: string): void;
}) {
  const navigation = usePhoneNavigation();
  if (typeof item === 'number') {
    return (
      <Label headingLevel={2} weight="semibold" className="mb-3 mt-1">
        {writeDate(item, 'monthAndYear')}
      </Label>
    );
  }
  const {id} = item.match;
  return (
    <SwipeToDelete onDelete={() => onDelete(id)}>
      <MatchCard
        entry={item}
        onOpen={() => navigation.navigate('Detail', {id})}
        onDelete={() => onDelete(id)}
      />
    </SwipeToDelete>
  );
});

export function PhoneHistory() {
  const {t} = useTranslation();
  const navigation = usePhoneNavigation();
  const entries = useHistory(state => state.entries);
  const fault = useReadFault();
  const {sport, filter} = useSportFilter(t('history.all'));
  const {question, askToDelete} = useDeleteMatch();

  const items = useMemo((): Item[] => {
    const shown = sport
      ? entries.filter(({match}) => match.sport === sport)
      : entries;
    return [...groupByMonth(shown)].flat(2);
  }, [entries, sport]);

  return (
    <Backdrop hue="me">
      <FlatList
        {...useTabScroll()}
        data={items}
        keyExtractor={keyOf}
        renderItem={({item}) => <Row item={item} onDelete={askToDelete} />}
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        windowSize={5}
        ListHeaderComponent={
          <View className="mb-3 gap-4">
            <TabTitle
              title={t('history.title')}
              aside={
                <PillButton
                  icon="add"
                  label={t('picker.title')}
                  onPress={() => navigation.navigate('Picker')}
                />
              }
            />
            <ResumeCard />
            {entries.length > 0 && <Chips field={filter} />}
            {fault && items.length > 0 && (
              <Note>{t(`notice.unreadable.${fault}`)}</Note>
            )}
          </View>
        }
        ListEmptyComponent={
          <NoMatches sport={entries.length > 0 ? sport : null} />
        }
      />
      <QuestionSheet question={question} />
    </Backdrop>
  );
}
