import {format} from 'date-fns/format';
import {secondsToHours} from 'date-fns/secondsToHours';
import {secondsToMinutes} from 'date-fns/secondsToMinutes';
import {t} from 'i18next';

export function writeDuration(seconds: number) {
  const hours = secondsToHours(seconds);
  const minutes = secondsToMinutes(seconds) % 60;
  if (hours > 0) return t('duration.hours', {hours, minutes});
  return minutes > 0
    ? t('duration.minutes', {minutes})
    : t('duration.seconds', {seconds});
}

const DATE_PATTERNS = {
  day: 'EEE d MMM',
  dayAndYear: 'd MMM yyyy',
  moment: 'd MMM yyyy, HH:mm',
  month: 'MMM',
  monthAndYear: 'MMMM yyyy',
};

export const writeDate = (
  date: Date | string | number,
  style: keyof typeof DATE_PATTERNS,
) => format(date, DATE_PATTERNS[style]);
