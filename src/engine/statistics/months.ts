import {eachMonthOfInterval} from 'date-fns/eachMonthOfInterval';
import {startOfMonth} from 'date-fns/startOfMonth';
import type {HistoryEntry} from '../../models/digest';
import type {WinLoss} from './rates';
import {groupEntries, resultsOf} from './results';

export interface MonthResult extends WinLoss {
  month: Date;
}

/** Keyed by the first instant of the local month in which each match started. */
export const groupByMonth = (entries: readonly HistoryEntry[]) =>
  groupEntries(entries, ({match}) => startOfMonth(match.startedAt).getTime());

/** Every month from the first finished match to the last, oldest first. One without matches is 0–0. */
export function monthlyResults(
  finished: readonly HistoryEntry[],
): MonthResult[] {
  const months = groupByMonth(finished);
  if (months.size === 0) return [];
  const span = {
    start: Math.min(...months.keys()),
    end: Math.max(...months.keys()),
  };
  return eachMonthOfInterval(span).map(month => ({
    month,
    ...resultsOf(months.get(startOfMonth(month).getTime()) ?? []),
  }));
}
