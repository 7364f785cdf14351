import {View} from 'react-native';
import {Label} from '../../../components/Label';
import type {PicturedFigure} from '../../../utils/figures';
import {Card} from './Card';
import {IconWell} from './IconWell';

export const StatTiles = ({figures}: {figures: PicturedFigure[]}) => (
  <View className="flex-row flex-wrap gap-3">
    {figures.map(({icon, label, value}) => (
      <Card
        key={label}
        accessible
        testID="stat"
        className="min-w-[8rem] grow basis-[40%] justify-between">
        <View className="flex-row items-center gap-2">
          <IconWell name={icon} size={32} />
          <Label size="small" tone="quiet" className="flex-1">
            {label}
          </Label>
        </View>
        <Label size={value.length > 11 ? 'heading' : 'figure'} weight="bold">
          {value}
        </Label>
      </Card>
    ))}
  </View>
);
