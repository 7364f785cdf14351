import type {Match, MatchRecord} from '../../models/match';
import type {WorkoutService} from '../../services/workoutService';
import {withFigures, withWorkoutEnded} from './workoutFigures';

/** Changes one particular match, wherever it has got to by the time the workout answers. */
export type Revise = (change: (record: MatchRecord) => MatchRecord) => void;

/** Runs the service's calls in order behind the scoring, and stops each started workout exactly once. */
export function createWorkoutRecorder(
  service: WorkoutService,
  onHeartRate: (bpm: number | null) => void,
) {
  let calls: Promise<unknown> = Promise.resolve();
  let current: {revise: Revise; started: boolean} | null = null;

  function release() {
    const run = current;
    current = null;
    onHeartRate(null);
    return run;
  }

  const close = service.subscribe({
    onHeartRate: bpm => current && onHeartRate(bpm),
    onFailure: () => release()?.revise(withWorkoutEnded),
  });

  return {
    close,

    begin({id, sport}: Match, revise: Revise) {
      if (current) return;
      const run = (current = {revise, started: false as boolean});
      calls = calls.then(async () => {
        try {
          await service.start(id, sport);
          run.started = true;
        } catch {
          if (current === run) release();
          revise(withWorkoutEnded);
        }
      });
    },

    /** A kill right after match point can leave the system recording with no match to show for it. */
    stopLeftover() {
      calls = calls.then(() => service.stop()).catch(() => {});
    },

    end(coveredSec: number) {
      const run = current && release();
      if (!run) return;
      calls = calls.then(async () => {
        if (!run.started) return;
        const figures = await service.stop().catch(() => null);
        run.revise(record => withFigures(record, figures, coveredSec));
      });
    },
  };
}
