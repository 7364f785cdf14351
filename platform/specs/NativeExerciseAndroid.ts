import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** A figure is null when this update has no news of it. All but `heartRate` cover the whole exercise. */
export type ExerciseUpdate = {
  heartRate: number | null;
  avgHr: number | null;
  maxHr: number | null;
  totalKcal: number | null;
  ended: boolean;
};

/** Health Services, which tracks one exercise at a time for the whole watch. */
export interface Spec extends TurboModule {
  /** Turns `onUpdate` on. It may first replay what the app missed, even an old exercise's end. */
  listen(): Promise<void>;
  getOwner(): Promise<'nobody' | 'thisApp' | 'anotherApp'>;
  /** The names of the `ExerciseType`s that this watch can track. */
  getSupportedTypes(): Promise<string[]>;
  /** Replaces any exercise in progress, whoever owns it. */
  begin(type: string, heartRate: boolean, calories: boolean): Promise<void>;
  /** Runs a foreground service until the exercise ends. It needs a granted health permission. */
  keepAlive(): Promise<void>;
  /** The final figures come separately, in an update marked `ended`. */
  end(): Promise<void>;
  readonly onUpdate: CodegenTypes.EventEmitter<ExerciseUpdate>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ExerciseAndroid');
