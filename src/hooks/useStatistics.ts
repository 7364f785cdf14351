import {t} from 'i18next';
import {startTransition, useEffect, useMemo, useState} from 'react';
import {countedMatches, overviewOf} from '../engine/statistics';
import {writeCount, type PicturedFigure} from '../utils/figures';
import {writeDuration} from '../utils/time';
import {useSportFilter} from './useSportFilter';
import {useTapside} from './useStores';

/** The history changes while other screens are in front, and redrawing this one must not hold them up. */
function useEntriesAtLeisure() {
  const {history} = useTapside();
  const [entries, setEntries] = useState(history.getState().entries);
  useEffect(() => {
    const follow = () =>
      startTransition(() => setEntries(history.getState().entries));
    follow();
    return history.subscribe(follow);
  }, [history]);
  return entries;
}

/** The statistics that both devices show, overall or for the chosen sport. */
export function useStatistics() {
  const entries = useEntriesAtLeisure();
  const {sport, filter} = useSportFilter(t('statistics.overall'));
  const finished = useMemo(
    () => countedMatches(entries, sport),
    [entries, sport],
  );
  const overview = useMemo(() => overviewOf(finished), [finished]);

  const figures: PicturedFigure[] = [
    {
      icon: 'matches',
      label: t('statistics.played'),
      value: writeCount(finished.length),
    },
    {
      icon: 'points',
      label: t('statistics.points'),
      value: `${writeCount(overview.points.won)} / ${writeCount(overview.points.lost)}`,
    },
    {
      icon: 'energy',
      label: t('statistics.streak'),
      value: t('statistics.pointCount', {count: overview.longestStreak}),
    },
    {
      icon: 'time',
      label: t('statistics.time'),
      value: writeDuration(overview.durationSec),
    },
  ];
  return {sport, filter, finished, overview, figures};
}
