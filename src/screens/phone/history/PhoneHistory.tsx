import {memo, useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {Label} from '../../../components/Label';
import {PillButton} from '../../../components/PillButton';
import {groupByMonth, ofSport} from '../../../engine/statistics';
import {useSportFilter} from '../../../hooks/useSportFilter';
import {useHistory} from '../../../hooks/useStores';
import type {HistoryEntry} from '../../../models/digest';
import {writeDate} from '../../../utils/time';
import {Backdrop} from '../parts/Backdrop';
import {Chips} from '../parts/Chips';
import {TabTitle, useTabScroll} from '../parts/TabPage';
import {Troubles} from '../parts/Troubles';
import {usePhoneNavigation} from '../routes';
import {MatchRow} from './MatchRow';
import {NoMatches} from './NoMatches';
import {ResumeCard} from './ResumeCard';

/** A match, or the start of the month that heads the matches after it. */
type Item = HistoryEntry | number;

const SCREENFUL = 8;

const keyOf = (item: Item) =>
  typeof item === 'number' ? String(item) : item.match.id;

const renderItem = ({item}: {item: Item}) =>
  typeof item === 'number' ? (
    <MonthHeading month={item} />
  ) : (
    <MatchRow entry={item} />
  );

const MonthHeading = memo(function MonthHeading({month}: {month: number}) {
  return (
    <Label headingLevel={2} weight="semibold" className="mb-3 mt-1">
      {writeDate(month, 'monthAndYear')}
    </Label>
  );
});

export function PhoneHistory() {
  const {t} = useTranslation();
  const navigation = usePhoneNavigation();
  const entries = useHistory(state => state.entries);

  const {sport, filter} = useSportFilter(t('history.all'));
  // A new filter draws one screenful first, and not the list's whole window.
  const isNewFilter = useDeferredValue(sport) !== sport;

  const items = useMemo(
    (): Item[] => [...groupByMonth(ofSport(entries, sport))].flat(2),
    [entries, sport],
  );

  return (
    <Backdrop hue="me">
      <FlatList
        {...useTabScroll()}
        data={isNewFilter ? items.slice(0, SCREENFUL) : items}
        keyExtractor={keyOf}
        renderItem={renderItem}
        initialNumToRender={SCREENFUL}
        maxToRenderPerBatch={3}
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
            <Troubles />
          </View>
        }
        ListEmptyComponent={
          <NoMatches sport={entries.length > 0 ? sport : null} />
        }
      />
    </Backdrop>
  );
}
