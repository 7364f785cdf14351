import type {HistoryEntry} from '../../models/digest';
import {opponentKey} from '../../models/opponent';
import type {WinLoss} from './rates';
import {groupEntries, resultsOf} from './results';

export interface Rivalry extends WinLoss {
  name: string;
}

const byOpponent = (entries: readonly HistoryEntry[]) => [
  ...groupEntries(entries, ({match}) =>
    opponentKey(match.opponentLabel),
  ).values(),
];

/** Each opponent once, last played first, spelled as in that match. */
export const opponentNames = (entries: readonly HistoryEntry[]) =>
  byOpponent(entries).map(([latest]) => latest.match.opponentLabel);

/** Results against each opponent, most played first. */
export const headToHead = (finished: readonly HistoryEntry[]): Rivalry[] =>
  byOpponent(finished)
    .sort((a, b) => b.length - a.length)
    .map(matches => ({
      name: matches[0].match.opponentLabel,
      ...resultsOf(matches),
    }));
