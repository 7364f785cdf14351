import {t} from 'i18next';
import {Label} from '../../../components/Label';
import {useEmptyMessage} from '../../../hooks/useEmptyMessage';
import {useReadFault} from '../../../hooks/useStores';
import type {Sport} from '../../../models/sport';
import {EmptyState} from '../parts/EmptyState';

/** For an empty history, or (with `sport`) for a filter that finds nothing. */
export function NoMatches({sport}: {sport: Sport | null}) {
  const isUnreadable = useReadFault() !== null;
  const message = useEmptyMessage(
    sport
      ? t('history.emptyFilter', {sport: t(`sport.${sport}`).toLowerCase()})
      : t('history.empty'),
  );
  return (
    message !== null &&
    !isUnreadable && (
      <EmptyState
        icons={sport ? [sport, sport] : ['watch', 'tennis']}
        message={message}>
        <Label tone="quiet" className="text-center">
          {t(sport ? 'history.emptyFilterHint' : 'history.emptyHint')}
        </Label>
      </EmptyState>
    )
  );
}
