import type {HistoryEntry} from '../../models/digest';
import {onReturn, onServe, type WinLoss} from './rates';
import {resultsOf} from './results';

const RECENT_MATCHES = 10;

export interface Overview {
  matches: WinLoss;
  points: WinLoss;
  serve: WinLoss;
  return: WinLoss;
  /** My longest run of points within one match. */
  longestStreak: number;
  durationSec: number;
  /** The latest matches, newest first. */
  recent: HistoryEntry[];
}

function add(total: WinLoss, {won, lost}: WinLoss) {
  total.won += won;
  total.lost += lost;
}

/** Totals over finished matches, given newest first. */
export function overviewOf(finished: readonly HistoryEntry[]): Overview {
  const overview: Overview = {
    matches: resultsOf(finished),
    points: {won: 0, lost: 0},
    serve: {won: 0, lost: 0},
    return: {won: 0, lost: 0},
    longestStreak: 0,
    durationSec: 0,
    recent: finished.slice(0, RECENT_MATCHES),
  };
  for (const {match, digest} of finished) {
    add(overview.points, {won: digest.won.me, lost: digest.won.opp});
    add(overview.serve, onServe(digest, 'me'));
    add(overview.return, onReturn(digest, 'me'));
    overview.longestStreak = Math.max(
      overview.longestStreak,
      digest.longestStreak.me,
    );
    overview.durationSec += match.durationSec;
  }
  return overview;
}
