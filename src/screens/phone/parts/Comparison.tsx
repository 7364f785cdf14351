import {t} from 'i18next';
import {View} from 'react-native';
import {Label} from '../../../components/Label';
import {defaultRules} from '../../../constants/presets';
import {
  onReturn,
  onServe,
  rateOf,
  type WinLoss,
} from '../../../engine/statistics';
import type {HistoryEntry} from '../../../models/digest';
import {bySide, SIDES, type Side} from '../../../models/side';
import {writeCount, writeRate} from '../../../utils/figures';
import {namesIn} from '../../../utils/scoreWords';
import {Card} from './Card';
import {SideName} from './SideName';
import {SplitBar} from './SplitBar';

interface Measure {
  amount: number;
  text: string;
}

const count = (amount: number): Measure => ({amount, text: writeCount(amount)});
const rate = (results: WinLoss): Measure => ({
  amount: rateOf(results) ?? 0,
  text: writeRate(results),
});

function Row({label, of}: {label: string; of(side: Side): Measure}) {
  const {me, opp} = bySide(of);
  return (
    <View accessible testID="comparison" className="gap-1">
      <View className="flex-row items-center">
        <Label weight="bold" className="flex-1">
          {me.text}
        </Label>
        <Label size="small" tone="quiet">
          {label}
        </Label>
        <Label weight="bold" className="flex-1 text-right">
          {opp.text}
        </Label>
      </View>
      <SplitBar shares={{me: me.amount, opp: opp.amount}} />
    </View>
  );
}

export function Comparison({entry: {match, digest}}: {entry: HistoryEntry}) {
  const {won, breaks, breakPoints, longestStreak} = digest;
  return (
    <Card title={t('detail.comparison')}>
      <View className="flex-row justify-between gap-4">
        {SIDES.map(side => (
          <SideName key={side} side={side} size="small">
            {namesIn(match)[side]}
          </SideName>
        ))}
      </View>
      <Row label={t('detail.pointsWon')} of={side => count(won[side])} />
      <Row
        label={t('statistics.onServe')}
        of={side => rate(onServe(digest, side))}
      />
      <Row
        label={t('statistics.onReturn')}
        of={side => rate(onReturn(digest, side))}
      />
      {defaultRules(match.sport).kind === 'gameSet' && (
        <Row
          label={t('detail.breakPoints')}
          of={side => ({
            amount: breaks[side],
            text: `${breaks[side]}/${breakPoints[side]}`,
          })}
        />
      )}
      <Row
        label={t('statistics.streak')}
        of={side => count(longestStreak[side])}
      />
    </Card>
  );
}
