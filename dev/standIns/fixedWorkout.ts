import type {
  WorkoutListener,
  WorkoutService,
} from '../../src/services/workoutService';

export type HealthAccess = 'undecided' | 'granted' | 'denied' | 'unavailable';

interface HealthSystem {
  access(): HealthAccess;
  /** Resolves once the user has answered. */
  prompt(): Promise<void>;
}

const HEART_RATE = 142;
const FIGURES = {avgHr: 138, maxHr: 171, activeKcal: 412, totalKcal: null};

/** A workout with fixed figures. `fail` ends it as a broken sensor would. */
export function createFixedWorkout(
  health: HealthSystem,
): WorkoutService & {fail(): void} {
  const listeners = new Set<WorkoutListener>();
  let running = false;

  return {
    async askPermission() {
      if (health.access() === 'undecided') await health.prompt();
    },
    async start() {
      if (health.access() !== 'granted')
        throw new Error(`Health access is ${health.access()}`);
      running = true;
      listeners.forEach(listener => listener.onHeartRate(HEART_RATE));
    },
    async stop() {
      if (!running) throw new Error('No workout is running');
      running = false;
      return FIGURES;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    fail() {
      if (!running) return;
      running = false;
      listeners.forEach(listener => listener.onFailure());
    },
  };
}
