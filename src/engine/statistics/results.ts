import type {HistoryEntry} from '../../models/digest';
import type {Sport} from '../../models/sport';
import type {WinLoss} from './rates';

/** The matches of one sport, or (null) of all. */
export const ofSport = (
  entries: readonly HistoryEntry[],
  sport: Sport | null,
) => (sport ? entries.filter(({match}) => match.sport === sport) : entries);

/** Statistics count finished matches only. */
export const countedMatches = (
  entries: readonly HistoryEntry[],
  sport: Sport | null,
) => ofSport(entries, sport).filter(({match}) => match.state === 'finished');

export function resultsOf(finished: readonly HistoryEntry[]): WinLoss {
  const won = finished.filter(({match}) => match.winner === 'me').length;
  return {won, lost: finished.length - won};
}

/** Groups keep the order of `entries`, and so do the entries in each. */
export function groupEntries<Key>(
  entries: readonly HistoryEntry[],
  keyOf: (entry: HistoryEntry) => Key,
) {
  const groups = new Map<Key, [HistoryEntry, ...HistoryEntry[]]>();
  for (const entry of entries) {
    const key = keyOf(entry);
    const group = groups.get(key);
    if (group) group.push(entry);
    else groups.set(key, [entry]);
  }
  return groups;
}
