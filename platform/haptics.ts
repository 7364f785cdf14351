import {triggerPattern, type HapticEvent} from 'react-native-haptic-feedback';
import type {HapticCue, Haptics} from '../src/services/haptics';

interface Rhythm {
  pulses: number;
  /** Of each pulse and of the rest after it, in milliseconds. */
  duration: number;
  intensity: number;
}

/** No two differ by intensity alone, since a browser or a plain motor cannot vary it. */
const RHYTHMS: Record<HapticCue, Rhythm> = {
  myPoint: {pulses: 1, duration: 60, intensity: 0.6},
  theirPoint: {pulses: 2, duration: 60, intensity: 0.6},
  undo: {pulses: 3, duration: 30, intensity: 0.4},
  gamePoint: {pulses: 1, duration: 220, intensity: 0.8},
  setPoint: {pulses: 2, duration: 160, intensity: 0.9},
  matchPoint: {pulses: 3, duration: 160, intensity: 1},
  matchOver: {pulses: 2, duration: 400, intensity: 1},
};

function toEvents({pulses, duration, intensity}: Rhythm): HapticEvent[] {
  const beat = 2 * duration;
  return [
    ...Array.from({length: pulses}, (_, index): HapticEvent => ({
      type: 'continuous',
      time: index * beat,
      duration,
      intensity,
    })),
    // In a browser the library vibrates between events, so a silent one closes the last rest.
    {type: 'transient', time: pulses * beat, duration: 0, intensity: 0},
  ];
}

export const haptics: Haptics = {
  // The setting ignored is the silent ringer: a muted watch must still confirm a tap.
  play: cue =>
    triggerPattern(toEvents(RHYTHMS[cue]), {ignoreAndroidSystemSettings: true}),
};
