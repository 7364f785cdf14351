import {t} from 'i18next';
import {useEffect, useMemo, useState} from 'react';
import type {Action} from '../components/PillButton';
import {asPlayed, digestOf} from '../engine';
import type {HistoryEntry} from '../models/digest';
import type {MatchRecord} from '../models/match';
import {useTapside} from './useStores';

/** A second tap meant for a zone lands within this time. */
const STRAY_TAP_MS = 500;

/** The summary of the match that has just ended. */
export function useMatchSummary(record: MatchRecord) {
  const {undo, dismiss} = useTapside().live.getState();
  const entry: HistoryEntry = useMemo(
    () => ({match: record.match, digest: digestOf(...asPlayed(record))}),
    [record],
  );

  const [disabled, setDisabled] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setDisabled(false), STRAY_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  const actions: Action[] = [
    {label: t('action.done'), onPress: dismiss, disabled},
  ];
  if (record.match.state === 'finished')
    actions.push({
      label: t('summary.undoLast'),
      variant: 'soft',
      onPress: undo,
      disabled,
    });
  return {entry, actions};
}
