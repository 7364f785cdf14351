import type {MatchRecord} from '../../models/match';
import type {WorkoutFigures, WorkoutSummary} from '../../models/workout';
import {withMatch} from './record';

type Figure = number | null;

const combine = (
  a: Figure,
  b: Figure,
  both: (a: number, b: number) => number,
) => (a === null || b === null ? (a ?? b) : both(a, b));
const sum = (a: number, b: number) => a + b;

function extend(
  earlier: WorkoutSummary,
  later: WorkoutFigures,
  coveredSec: number,
): WorkoutFigures {
  const share =
    coveredSec > earlier.coveredSec ? earlier.coveredSec / coveredSec : 1;
  return {
    avgHr: combine(earlier.avgHr, later.avgHr, (a, b) =>
      Math.round(a * share + b * (1 - share)),
    ),
    maxHr: combine(earlier.maxHr, later.maxHr, Math.max),
    activeKcal: combine(earlier.activeKcal, later.activeKcal, sum),
    totalKcal: combine(earlier.totalKcal, later.totalKcal, sum),
  };
}

/** No more figures will come. Any from before the match was reopened still stand. */
export const withWorkoutEnded = (record: MatchRecord) =>
  withMatch(record, {
    workoutStatus: record.workout ? 'recorded' : 'notRecorded',
  });

/** Adds one recording to the match's one summary. */
export function withFigures(
  record: MatchRecord,
  figures: WorkoutFigures | null,
  coveredSec: number,
): MatchRecord {
  const {match, workout: earlier} = record;
  const isMeasured =
    figures !== null && Object.values(figures).some(figure => figure !== null);
  const measured = isMeasured
    ? {
        ...withMatch(record, {workoutId: match.id}),
        workout: {
          ...(earlier ? extend(earlier, figures, coveredSec) : figures),
          id: match.id,
          matchId: match.id,
          coveredSec,
        },
      }
    : record;
  // A match reopened before its figures came is already recording again.
  return match.state === 'inProgress' ? measured : withWorkoutEnded(measured);
}
