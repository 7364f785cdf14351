import {t} from 'i18next';
import {useEffect} from 'react';
import {useMatchInPlay} from '../../../hooks/useStores';
import {tallyOf, writeScore} from '../../../utils/scoreWords';
import {useShell} from '../parts/shell';

/** Keeps the system's dimmed screen and ongoing activity in step with the match in play. */
export function Glance() {
  const shell = useShell();
  const inPlay = useMatchInPlay();

  useEffect(() => {
    if (!inPlay) return shell.showGlance(null);
    const {calls, score, serve} = inPlay.position;
    const sets = [...score.sets, tallyOf(inPlay.position)]
      .map(writeScore)
      .join('  ');
    shell.showGlance({
      title: t(`sport.${inPlay.record.match.sport}`),
      ...calls,
      sets,
      server: serve.side,
    });
  }, [inPlay, shell]);

  return null;
}
