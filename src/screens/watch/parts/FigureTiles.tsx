import {View} from 'react-native';
import {Label} from '../../../components/Label';
import type {Figure} from '../../../utils/figures';

/** Two to a row where they fit. */
export const FigureTiles = ({figures}: {figures: Figure[]}) => (
  <View className="flex-row flex-wrap gap-1">
    {figures.map(({label, value}) => (
      <View
        key={label}
        accessible
        className="min-h-11 min-w-[40%] max-w-full grow justify-center rounded-field bg-soft px-2 py-1">
        <Label weight="semibold" className="text-center">
          {value}
        </Label>
        <Label size="small" tone="quiet" className="text-center">
          {label}
        </Label>
      </View>
    ))}
  </View>
);
