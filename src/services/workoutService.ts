import type {Sport} from '../models/sport';
import type {WorkoutFigures} from '../models/workout';

export interface WorkoutListener {
  onHeartRate(bpm: number): void;
  /** The running workout ended without `stop`: the sensor failed, or another app took over. */
  onFailure(): void;
}

export interface WorkoutService {
  /** Shows the system's prompt unless the user has decided already. Resolves on either answer. */
  askPermission(): Promise<void>;
  /**
   * Starts recording, or joins the recording that a killed app left running for this match.
   * Rejects when permission is denied or health data is unavailable.
   */
  start(matchId: string, sport: Sport): Promise<void>;
  /** Ends the recording. Rejects when none is running. */
  stop(): Promise<WorkoutFigures>;
  subscribe(listener: WorkoutListener): () => void;
}
