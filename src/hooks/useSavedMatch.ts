import {startTransition, useEffect, useEffectEvent, useState} from 'react';
import type {MatchRecord} from '../models/match';
import type {HistoryState} from '../store/history';
import {useHistory, useTapside} from './useStores';

const entryIn = ({entries}: HistoryState, id: string) =>
  entries.find(({match}) => match.id === id);

/**
 * A match in the history. `entry` is there at once; `record` follows with the points, and is null if
 * those are unreadable. `onGone` is called when the match is deleted, here or on the other device.
 */
export function useSavedMatch(id: string, onGone: () => void) {
  const {history} = useTapside();
  const entry = useHistory(state => entryIn(state, id));
  const [record, setRecord] = useState<MatchRecord | null>();

  useEffect(() => {
    if (entry)
      void history
        .getState()
        .read(entry.match.id)
        .then(whole => startTransition(() => setRecord(whole)));
  }, [entry, history]);

  // Straight from the store, so that the page leaves in the same frame as the match.
  const leaveIfGone = useEffectEvent((state: HistoryState) => {
    if (state.loaded && !entryIn(state, id)) onGone();
  });
  useEffect(() => {
    leaveIfGone(history.getState());
    return history.subscribe(state => leaveIfGone(state));
  }, [history]);

  return {entry, record};
}
