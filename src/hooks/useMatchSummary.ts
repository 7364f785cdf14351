import {t} from 'i18next';
import {useMemo} from 'react';
import type {Action} from '../components/PillButton';
import {useFirstMoments} from '../components/useFirstMoments';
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

  const disabled = useFirstMoments(STRAY_TAP_MS);

  const done: Action = {label: t('action.done'), onPress: dismiss, disabled};
  const undoLast: Action = {
    label: t('summary.undoLast'),
    variant: 'soft',
    onPress: undo,
    disabled,
  };
  return {
    entry,
    done,
    undo: record.match.state === 'finished' ? undoLast : null,
  };
}
