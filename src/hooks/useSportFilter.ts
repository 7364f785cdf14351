import {t} from 'i18next';
import {useState} from 'react';
import {choiceField} from '../components/form/fields';
import {SPORT_IDS, type Sport} from '../models/sport';

/** A choice of one sport, or (null) of all. */
export function useSportFilter(nameForAll: string) {
  const [sport, setSport] = useState<Sport | null>(null);
  const sports = SPORT_IDS.map(id => [id, t(`sport.${id}`)] as const);
  return {
    sport,
    filter: choiceField(
      t('statistics.sport'),
      sport,
      [[null, nameForAll], ...sports],
      setSport,
    ),
  };
}
