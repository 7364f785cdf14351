import {View} from 'react-native';
import type {Figure} from '../utils/figures';
import {Label} from './Label';

/** A label on the left and its value on the right, a row each. */
export const FigureRows = ({
  figures,
  size = 'body',
}: {
  figures: Figure[];
  size?: 'small' | 'body';
}) => (
  <View className={size === 'small' ? 'gap-1' : 'gap-2'}>
    {figures.map(({label, value}) => (
      <View
        key={label}
        accessible
        className="flex-row items-center justify-between gap-2">
        <Label size={size} tone="quiet" className="shrink">
          {label}
        </Label>
        <Label size={size} weight="semibold">
          {value}
        </Label>
      </View>
    ))}
  </View>
);
