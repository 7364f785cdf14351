import {ScoreDigits} from '../../components/score/ScoreDigits';
import {useScoreboard} from '../../hooks/useScoreboard';
import type {Side} from '../../models/side';

export function Call({side, size}: {side: Side; size: number}) {
  const call = useScoreboard(({zones}) => zones[side].call);
  return call !== null && <ScoreDigits call={call} size={size} />;
}
