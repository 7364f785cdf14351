import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  isScreenRound(): boolean;
  /** Sets what the always-on screen draws under the time. */
  setDimmedScore(
    me: string,
    opp: string,
    sets: string,
    meServing: boolean,
  ): void;
  /** Posts or updates the Ongoing Activity. Does nothing while notifications are off. */
  setOngoingActivity(title: string, status: string): void;
  /** Removes the dimmed score and the Ongoing Activity. */
  clearMatch(): void;
  exit(): void;
  /** Turns `onCrown` on. */
  listen(): void;
  /** Android's scroll distance, in pixels; positive scrolls up. */
  readonly onCrown: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WatchShellAndroid');
