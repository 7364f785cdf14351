import {t} from 'i18next';
import type {ICONS} from '../assets/icons';
import {rateOf, type WinLoss} from '../engine/statistics';
import type {HistoryEntry} from '../models/digest';
import type {WorkoutFigures} from '../models/workout';
import {writeScore} from './scoreWords';
import {writeDuration} from './time';

export interface Figure {
  label: string;
  value: string;
}

export interface PicturedFigure extends Figure {
  icon: keyof typeof ICONS;
}

/** 2,914. Starting up Intl for this one comma would delay the first screen that shows a figure. */
export const writeCount = (count: number) =>
  String(count).replace(/\B(?=(\d{3})+$)/g, t('number.thousands'));

/** A dash where nothing was played, since 0% would be a result. */
export function writeRate(results: WinLoss) {
  const rate = rateOf(results);
  return rate === null ? '–' : `${Math.round(rate * 100)}%`;
}

export const writeRecord = ({won, lost}: WinLoss) =>
  t('statistics.record', {won: writeCount(won), lost: writeCount(lost)});

export const matchFigures = ({
  match,
  digest,
}: HistoryEntry): PicturedFigure[] => [
  {
    icon: 'time',
    label: t('summary.duration'),
    value: writeDuration(match.durationSec),
  },
  {icon: 'points', label: t('summary.points'), value: writeScore(digest.won)},
];

export const workoutFigures = (workout: WorkoutFigures): Figure[] =>
  (['avgHr', 'maxHr', 'activeKcal', 'totalKcal'] as const).flatMap(name => {
    const amount = workout[name];
    if (amount === null) return [];
    const value = t(name.endsWith('Hr') ? 'workout.bpm' : 'workout.kcal', {
      amount: writeCount(Math.round(amount)),
    });
    return {label: t(`workout.figure.${name}`), value};
  });
