import {t} from 'i18next';
import {View} from 'react-native';
import {Glow} from '../../../components/Glow';
import {Label} from '../../../components/Label';
import type {WinLoss} from '../../../engine/statistics';
import {writeRate, writeRecord} from '../../../utils/figures';
import {Card} from '../parts/Card';

export function WinRateCard({matches}: {matches: WinLoss}) {
  return (
    <Card accessible testID="stat" className="overflow-hidden">
      <Glow
        hue="oppGlow"
        at={{cx: 15, cy: 110, rx: 60, ry: 75}}
        opacity={0.6}
        className="absolute inset-0"
      />
      <Glow
        hue="me"
        at={{cx: 85, cy: 110, rx: 60, ry: 75}}
        opacity={0.55}
        className="absolute inset-0"
      />
      <View className="items-center">
        <Label tone="quiet">{t('statistics.winRate')}</Label>
        <Label size="hero" weight="bold">
          {writeRate(matches)}
        </Label>
        <Label weight="medium">{writeRecord(matches)}</Label>
      </View>
    </Card>
  );
}
