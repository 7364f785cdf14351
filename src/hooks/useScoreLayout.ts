import {useState} from 'react';
import {useLiveMatch, useSettings} from './useStores';

/**
 * A Match screen's layout. Once a point is scored it stays until the player leaves the screen, so a
 * setting from the other device never moves a zone under the finger.
 */
export function useScoreLayout(field: 'watchLayout' | 'phoneLayout') {
  const chosen = useSettings(state => state[field]);
  const hasPoints = useLiveMatch(state =>
    Boolean(state.current?.position.rallies),
  );
  const [shown, setShown] = useState(chosen);
  if (shown !== chosen && !hasPoints) setShown(chosen);
  return shown;
}
