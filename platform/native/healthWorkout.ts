import type {Sport} from '../../src/models/sport';
import type {WorkoutFigures} from '../../src/models/workout';
import type {KeyValueStore} from '../../src/services/keyValueStore';
import type {
  WorkoutListener,
  WorkoutService,
} from '../../src/services/workoutService';
import type {ExerciseUpdate, Spec} from '../specs/NativeExerciseAndroid';
import {createTurns} from './turns';
import type {WatchPermissions} from './watchPermissions';

/** Health Services has no type for padel or pickleball. */
const EXERCISE_TYPES: Record<Sport, string> = {
  tennis: 'TENNIS',
  padel: 'TENNIS',
  badminton: 'BADMINTON',
  pickleball: 'TENNIS',
  squash: 'SQUASH',
  tabletennis: 'TABLE_TENNIS',
  beachvolley: 'VOLLEYBALL',
};
const GENERAL_TYPE = 'WORKOUT';

const RECORDED_MATCH = 'recordedMatch';
const FINAL_UPDATE_WAIT_MS = 3000;
const NO_FIGURES: WorkoutFigures = {
  avgHr: null,
  maxHr: null,
  activeKcal: null,
  totalKcal: null,
};

/** A sensor that has lost the wrist reads zero. */
const toBpm = (reading: number | null) =>
  reading ? Math.round(reading) : null;

const updated = (
  figures: WorkoutFigures,
  update: ExerciseUpdate,
): WorkoutFigures => ({
  avgHr: toBpm(update.avgHr) ?? figures.avgHr,
  maxHr: toBpm(update.maxHr) ?? figures.maxHr,
  // Health Services counts resting burn into its calories.
  activeKcal: null,
  totalKcal: update.totalKcal ?? figures.totalKcal,
});

/** The workout on Health Services. Its exercise outlives the app, so `notes` keeps which match it is for. */
export function createHealthWorkout(
  exercise: Spec,
  permissions: WatchPermissions,
  notes: KeyValueStore,
): WorkoutService {
  const listeners = new Set<WorkoutListener>();
  const inTurn = createTurns();
  let figures = NO_FIGURES;
  let running = false;
  let onEnded: (() => void) | undefined;

  exercise.onUpdate(update => {
    figures = updated(figures, update);
    if (update.ended) onEnded?.();
    if (!running) return;

    const bpm = toBpm(update.heartRate);
    if (update.ended) {
      running = false;
      listeners.forEach(listener => listener.onFailure());
    } else if (bpm) {
      listeners.forEach(listener => listener.onHeartRate(bpm));
    }
  });

  async function findOwner() {
    await exercise.listen();
    return exercise.getOwner();
  }

  async function chooseType(sport: Sport) {
    const supported = await exercise.getSupportedTypes();
    const type = [EXERCISE_TYPES[sport], GENERAL_TYPE].find(name =>
      supported.includes(name),
    );
    if (!type) throw new Error(`This watch cannot record ${sport}`);
    return type;
  }

  /** Waits for the final update, so that it counts for this exercise and does not fail the next. */
  async function end() {
    running = false;
    const finalUpdate = new Promise<void>(resolve => {
      onEnded = resolve;
    });
    await exercise.end();
    const timer = setTimeout(() => onEnded?.(), FINAL_UPDATE_WAIT_MS);
    await finalUpdate;
    clearTimeout(timer);
  }

  async function start(matchId: string, sport: Sport) {
    const {heartRate, calories} = await permissions.allowedFigures();
    if (!heartRate && !calories) throw new Error('Health access is denied');

    const owner = await findOwner();
    if (owner === 'anotherApp')
      throw new Error('Another app is recording a workout');

    const rejoining =
      owner === 'thisApp' && (await notes.getItem(RECORDED_MATCH)) === matchId;
    if (!rejoining) {
      if (owner === 'thisApp') await end();
      const type = await chooseType(sport);
      await notes.setMany({[RECORDED_MATCH]: matchId});
      figures = NO_FIGURES;
      await exercise.begin(type, heartRate, calories);
    }

    running = true;
    try {
      await exercise.keepAlive();
    } catch (error) {
      await end();
      throw error;
    }
  }

  async function stop() {
    if (!running && (await findOwner()) !== 'thisApp')
      throw new Error('No workout is running');
    await end();
    return figures;
  }

  return {
    askPermission: permissions.askHealth,
    start: (matchId, sport) => inTurn(() => start(matchId, sport)),
    stop: () => inTurn(stop),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
