import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PillButton} from '../../../components/PillButton';
import {useDeleteMatch} from '../../../hooks/useDeleteMatch';
import {useSavedMatch} from '../../../hooks/useSavedMatch';
import {dotted} from '../../../utils/phrases';
import {rulesInFull} from '../../../utils/ruleWords';
import {writeDate} from '../../../utils/time';
import {WatchResult} from '../parts/WatchResult';
import {WatchNote} from '../parts/WatchText';
import {WithQuestion} from '../parts/WithQuestion';

export function WatchDetail({id, onGone}: {id: string; onGone(): void}) {
  const {t} = useTranslation();
  const {entry, record} = useSavedMatch(id, onGone);
  const {question, askToDelete} = useDeleteMatch();
  if (!entry) return null;
  const {sport, opponentLabel, startedAt} = entry.match;

  return (
    <WithQuestion question={question}>
      <WatchResult entry={entry} workout={record?.workout ?? null}>
        <View className="py-1">
          <WatchNote weight="semibold" tone="strong">
            {dotted(t(`sport.${sport}`), opponentLabel)}
          </WatchNote>
          <WatchNote>{writeDate(startedAt, 'moment')}</WatchNote>
          {record && <WatchNote>{rulesInFull(sport, record.rules)}</WatchNote>}
          {record === null && (
            <WatchNote tone="dangerText">{t('detail.unreadable')}</WatchNote>
          )}
        </View>
        <PillButton
          label={t('action.delete')}
          icon="trash"
          variant="danger"
          onPress={() => askToDelete(entry)}
        />
      </WatchResult>
    </WithQuestion>
  );
}
