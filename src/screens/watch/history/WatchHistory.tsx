import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {Label} from '../../../components/Label';
import {SetScores} from '../../../components/score/SetScores';
import {OUTCOME_TONE} from '../../../components/score/sideColors';
import {useEmptyMessage} from '../../../hooks/useEmptyMessage';
import {useHistory} from '../../../hooks/useStores';
import type {HistoryEntry} from '../../../models/digest';
import {outcomeOf, writeSets} from '../../../utils/scoreWords';
import {writeDate} from '../../../utils/time';
import {ScrollIndicator} from '../parts/ScrollIndicator';
import {useWristScroll} from '../parts/useWristScroll';
import {WatchEmpty} from '../parts/WatchEmpty';
import {WatchRow} from '../parts/WatchRow';
import {WatchTitle} from '../parts/WatchText';

function MatchRow({
  entry: {match, digest},
  onOpen,
}: {
  entry: HistoryEntry;
  onOpen(id: string): void;
}) {
  const {t} = useTranslation();
  const outcome = outcomeOf(match);
  return (
    <WatchRow
      testID="match-row"
      icon={match.sport}
      iconTone={OUTCOME_TONE[outcome]}
      accessibilityHint={t(`sport.${match.sport}`)}
      detail={writeDate(match.startedAt, 'dayAndYear')}
      onPress={() => onOpen(match.id)}>
      <Label size="small" weight="semibold" tone={OUTCOME_TONE[outcome]}>
        {t(`outcome.tag.${outcome}`)}
      </Label>
      <SetScores
        scores={writeSets(digest)}
        size={digest.sets.length > 3 ? 'small' : 'body'}
      />
    </WatchRow>
  );
}

export function WatchHistory({onOpen}: {onOpen(id: string): void}) {
  const {t} = useTranslation();
  const entries = useHistory(state => state.entries);
  const emptyMessage = useEmptyMessage(t('history.emptyOnWatch'));
  const list = useRef<FlatList<HistoryEntry>>(null);
  const {scrollProps, progress, scrolls} = useWristScroll(offset =>
    list.current?.scrollToOffset({offset, animated: false}),
  );

  return (
    <>
      <FlatList
        ref={list}
        {...scrollProps}
        data={entries}
        keyExtractor={({match}) => match.id}
        renderItem={({item}) => <MatchRow entry={item} onOpen={onOpen} />}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={7}
        ListHeaderComponent={<WatchTitle>{t('history.title')}</WatchTitle>}
        ListEmptyComponent={
          emptyMessage === null ? null : (
            <WatchEmpty icon="history" message={emptyMessage} />
          )
        }
      />
      {scrolls && <ScrollIndicator progress={progress} />}
    </>
  );
}
