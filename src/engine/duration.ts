import {timeOf, type Point} from '../models/match';

const LONGEST_GAP_MS = 10 * 60 * 1000;

/** Seconds on court. Each gap is clamped, so a night's pause or a changed clock distorts nothing. */
export function durationOf(startedAt: string, points: readonly Point[]) {
  let previous = Date.parse(startedAt);
  let total = 0;
  for (const point of points) {
    const at = timeOf(point);
    total += Math.min(Math.max(at - previous, 0), LONGEST_GAP_MS);
    previous = at;
  }
  return Math.round(total / 1000);
}
