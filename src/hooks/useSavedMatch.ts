import {startTransition, useEffect, useEffectEvent, useState} from 'react';
import type {MatchRecord} from '../models/match';
import {useHistory} from './useStores';

/**
 * A match in the history. `entry` is there at once; `record` follows with the points, and is null if
 * those are unreadable. `onGone` is called when the match is deleted, here or on the other device.
 */
export function useSavedMatch(id: string, onGone: () => void) {
  const entry = useHistory(state =>
    state.entries.find(({match}) => match.id === id),
  );
  const isGone = useHistory(state => state.loaded) && !entry;
  const read = useHistory(state => state.read);
  const [record, setRecord] = useState<MatchRecord | null>();

  useEffect(() => {
    if (entry)
      void read(entry.match.id).then(whole =>
        startTransition(() => setRecord(whole)),
      );
  }, [entry, read]);

  const leave = useEffectEvent(onGone);
  useEffect(() => {
    if (isGone) leave();
  }, [isGone]);

  return {entry, record};
}
