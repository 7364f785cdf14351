import {t} from 'i18next';
import type {HistoryEntry} from '../models/digest';
import {dotted} from '../utils/phrases';
import {setsInText} from '../utils/scoreWords';
import {writeDate} from '../utils/time';
import {useQuestion} from './useQuestion';
import {useTapside} from './useStores';

export function useDeleteMatch() {
  const {remove} = useTapside().history.getState();
  const {question, ask} = useQuestion();

  const askToDelete = ({match, digest}: HistoryEntry) =>
    ask(
      t('history.deleteTitle'),
      `${dotted(match.opponentLabel, writeDate(match.startedAt, 'day'))}\n${setsInText(digest)}`,
      [
        {
          label: t('action.delete'),
          variant: 'danger',
          onPress: () => remove([match.id]),
        },
      ],
    );
  return {question, askToDelete};
}
