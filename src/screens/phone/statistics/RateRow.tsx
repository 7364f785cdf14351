import {View} from 'react-native';
import {Label} from '../../../components/Label';
import type {WinLoss} from '../../../engine/statistics';
import {writeRate, writeRecord} from '../../../utils/figures';
import {SplitBar} from '../parts/SplitBar';

export const RateRow = ({
  label,
  results,
}: {
  label: string;
  results: WinLoss;
}) => (
  <View accessible testID="rate" className="gap-1.5">
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Label weight="medium">{label}</Label>
        <Label size="small" tone="quiet">
          {writeRecord(results)}
        </Label>
      </View>
      <Label size="heading" weight="bold">
        {writeRate(results)}
      </Label>
    </View>
    <SplitBar shares={{me: results.won, opp: results.lost}} />
  </View>
);
