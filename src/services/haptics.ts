/** The last four grow in strength, and all of them are stronger than a plain point. */
export type HapticCue =
  | 'myPoint'
  | 'theirPoint'
  | 'undo'
  | 'gamePoint'
  | 'setPoint'
  | 'matchPoint'
  | 'matchOver';

export interface Haptics {
  play(cue: HapticCue): void;
}
