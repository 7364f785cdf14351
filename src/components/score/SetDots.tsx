import {clsx} from 'clsx';
import {memo} from 'react';
import {View} from 'react-native';

interface Props {
  won: number;
  needed: number;
  size: number;
  /** Where there is no room for one row. */
  perRow?: number;
}

/** A ring for each set that a side needs, filled once it is won. */
export const SetDots = memo(function SetDots({
  won,
  needed,
  size,
  perRow = needed,
}: Props) {
  return (
    <View
      className="flex-row flex-wrap justify-center"
      style={{gap: size / 3, maxWidth: (perRow * size * 4) / 3 - 1}}>
      {Array.from({length: needed}, (_, index) => (
        <View
          key={index}
          className={clsx(
            'rounded-full border border-ink',
            index < won && 'bg-ink',
          )}
          style={{width: size, height: size}}
        />
      ))}
    </View>
  );
});
