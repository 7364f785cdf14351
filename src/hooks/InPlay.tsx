import type {ReactNode} from 'react';
import type {ScoredMatch} from '../store/live/record';
import {useMatchInPlay} from './useStores';

/** Hands the match in play to its child, so that the parent is not redrawn at every point. */
export function InPlay({children}: {children(match: ScoredMatch): ReactNode}) {
  const match = useMatchInPlay();
  return match && children(match);
}
