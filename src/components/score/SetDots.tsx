import {clsx} from 'clsx';
import {memo} from 'react';
import {View} from 'react-native';

interface Props {
  won: number;
  needed: number;
  size: number;
}

/** A ring for each set that a side needs, filled once it is won. */
export const SetDots = memo(function SetDots({won, needed, size}: Props) {
  return (
    <View className="flex-row" style={{gap: size / 3}}>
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
