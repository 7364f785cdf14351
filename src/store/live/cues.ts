import {bannerOf, type Position} from '../../engine';
import type {Side} from '../../models/side';
import type {HapticCue, Haptics} from '../../services/haptics';

export function cueAfterPoint(winner: Side, position: Position): HapticCue {
  if (position.winner) return 'matchOver';
  const banner = bannerOf(position.stakes);
  if (banner) return `${banner.prize}Point`;
  return winner === 'me' ? 'myPoint' : 'theirPoint';
}

export function playCue(haptics: Haptics, cue: HapticCue) {
  try {
    haptics.play(cue);
  } catch {
    // The point stands whether or not it was felt.
  }
}
