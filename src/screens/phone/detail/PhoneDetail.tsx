import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {OUTCOME_HUE} from '../../../components/score/sideColors';
import {asPlayed, timelineOf} from '../../../engine';
import {useDeleteMatch} from '../../../hooks/useDeleteMatch';
import {useSavedMatch} from '../../../hooks/useSavedMatch';
import {outcomeOf} from '../../../utils/scoreWords';
import {Backdrop} from '../parts/Backdrop';
import {useCardWidth} from '../parts/Card';
import {Comparison} from '../parts/Comparison';
import {InnerHeader, useHeaderScroll} from '../parts/InnerHeader';
import {Note} from '../parts/Note';
import {QuestionSheet} from '../parts/QuestionSheet';
import {ResultPanel} from '../parts/ResultPanel';
import {RoundButton} from '../parts/RoundButton';
import type {PhoneScreenProps} from '../routes';
import {Momentum} from './Momentum';
import {RenameForm} from './RenameForm';
import {ShareButton} from './ShareButton';
import {TimelineFoot, TimelineHead, TimelineRow} from './Timeline';
import {linesOf} from './timelineLines';

export function PhoneDetail({navigation, route}: PhoneScreenProps<'Detail'>) {
  const {t} = useTranslation();
  const {entry, record} = useSavedMatch(route.params.id, () =>
    navigation.popTo('Tabs'),
  );
  const {question, askToDelete} = useDeleteMatch();
  const {solidity, scrollProps} = useHeaderScroll();
  const [renaming, setRenaming] = useState(false);
  const width = useCardWidth();
  const games = useMemo(
    () => (record ? timelineOf(...asPlayed(record)) : []),
    [record],
  );
  const lines = useMemo(() => linesOf(games, width), [games, width]);
  if (!entry) return null;
  const {match} = entry;

  return (
    <Backdrop hue={OUTCOME_HUE[outcomeOf(match)]}>
      <InnerHeader
        title={t(`sport.${match.sport}`)}
        solidity={solidity}
        actions={
          <>
            <ShareButton entry={entry} />
            <RoundButton
              icon="trash"
              tone="dangerText"
              label={t('action.delete')}
              onPress={() => askToDelete(entry)}
            />
          </>
        }
      />
      <FlatList
        {...scrollProps}
        data={lines}
        renderItem={({item}) => <TimelineRow line={item} match={match} />}
        initialNumToRender={2}
        maxToRenderPerBatch={3}
        windowSize={5}
        ListHeaderComponent={
          <View className="gap-4 pt-1">
            <ResultPanel
              entry={entry}
              record={record}
              aside={
                !renaming && (
                  <RoundButton
                    icon="edit"
                    label={t('opponent.edit')}
                    onPress={() => setRenaming(true)}
                  />
                )
              }>
              {renaming && (
                <RenameForm match={match} onClose={() => setRenaming(false)} />
              )}
            </ResultPanel>
            {record === null && <Note>{t('detail.unreadable')}</Note>}
            {games.length > 0 && <Momentum match={match} games={games} />}
            {record !== undefined && <Comparison entry={entry} />}
            {record && <TimelineHead record={record} />}
          </View>
        }
        ListFooterComponent={record && <TimelineFoot />}
      />
      <QuestionSheet question={question} />
    </Backdrop>
  );
}
