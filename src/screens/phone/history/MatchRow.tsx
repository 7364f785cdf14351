import {memo} from 'react';
import {useDeleteMatch} from '../../../hooks/useDeleteMatch';
import type {HistoryEntry} from '../../../models/digest';
import {QuestionSheet} from '../parts/QuestionSheet';
import {usePhoneNavigation} from '../routes';
import {MatchCard} from './MatchCard';
import {SwipeToDelete} from './SwipeToDelete';

export const MatchRow = memo(function MatchRow({entry}: {entry: HistoryEntry}) {
  const {id} = entry.match;
  const navigation = usePhoneNavigation();
  const {question, askToDelete} = useDeleteMatch();
  return (
    <>
      <SwipeToDelete onDelete={() => askToDelete(entry)}>
        <MatchCard
          entry={entry}
          onOpen={() => navigation.navigate('Detail', {id})}
          onDelete={() => askToDelete(entry)}
        />
      </SwipeToDelete>
      <QuestionSheet question={question} />
    </>
  );
});
