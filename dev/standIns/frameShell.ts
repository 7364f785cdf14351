import type {WatchShell} from '../../src/services/watchShell';
import {conditions, WATCH_MODELS} from '../conditions';

/** The watch's system as the page plays it: the page sends turns of the crown, and hears of an exit. */
export const createFrameShell = (): WatchShell => ({
  isRound: WATCH_MODELS[conditions.getState().watchModel].isRound,
  // A browser has no dimmed screen and no ongoing activity.
  showGlance() {},
  onCrown(listener) {
    const turn = ({data}: MessageEvent) =>
      typeof data?.crown === 'number' && listener(data.crown);
    window.addEventListener('message', turn);
    return () => window.removeEventListener('message', turn);
  },
  exit: () => window.parent.postMessage('exit'),
});
