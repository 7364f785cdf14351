import {clsx} from 'clsx';
import {t} from 'i18next';
import {View} from 'react-native';
import {Label} from '../../../components/Label';
import {SIDE_FILL} from '../../../components/score/sideColors';
import type {HistoryEntry} from '../../../models/digest';
import {outcomeOf} from '../../../utils/scoreWords';
import {Card} from '../parts/Card';

export function RecentForm({recent}: {recent: HistoryEntry[]}) {
  const spoken = recent
    .map(({match}) => t(`outcome.tag.${outcomeOf(match)}`))
    .join(', ');
  return (
    <Card
      title={t('statistics.form')}
      aside={
        <Label size="small" tone="quiet">
          {t('statistics.latestFirst')}
        </Label>
      }>
      <View
        accessible
        role="img"
        aria-label={spoken}
        className="flex-row gap-1">
        {recent.map(
          ({match: {id, winner}}) =>
            winner && (
              <View
                key={id}
                className={clsx(
                  'h-9 max-w-9 flex-1 items-center justify-center rounded-full',
                  SIDE_FILL[winner],
                )}>
                <Label size={12} weight="bold" tone="ink">
                  {t(`statistics.formLetter.${winner}`)}
                </Label>
              </View>
            ),
        )}
      </View>
    </Card>
  );
}
