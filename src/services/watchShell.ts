import type {Side} from '../models/side';

/** A match in play, worded for the system to draw while the app is dimmed or hidden. */
export interface MatchGlance {
  /** "Tennis" */
  title: string;
  /** "40" */
  me: string;
  /** "Ad" */
  opp: string;
  /** "6–4 3–2" */
  sets: string;
  server: Side;
}

/** What the watch's system gives the app beyond React Native. */
export interface WatchShell {
  isRound: boolean;
  /** Keeps the app on the wrist and the score on the dimmed screen. Null when no match is in play. */
  showGlance(glance: MatchGlance | null): void;
  /** Reports each turn of the crown as a distance in dp; positive scrolls down. */
  onCrown(listener: (distance: number) => void): () => void;
  /** Closes the app and returns to the watch face. */
  exit(): void;
}
