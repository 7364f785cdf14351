import {clsx} from 'clsx';
import {useEffect, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import type {ChoiceField} from '../../../components/form/fields';
import {Label} from '../../../components/Label';
import {Radio} from './Radio';

/** How much of the chips before the chosen one stays in view. */
const LEAD_DP = 96;

/** A sideways row of pills that runs `bleed` beyond its column. Choosing one brings its neighbours into reach. */
export function Chips({
  field: {label, options},
  bleed = 20,
}: {
  field: ChoiceField;
  bleed?: number;
}) {
  const row = useRef<ScrollView>(null);
  const starts = useRef<number[]>([]);
  const chosen = options.findIndex(option => option.chosen);
  useEffect(() => {
    const start = starts.current[chosen];
    if (start !== undefined) row.current?.scrollTo({x: start - LEAD_DP});
  }, [chosen]);

  return (
    <View style={{marginHorizontal: -bleed}}>
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled">
        <View
          role="radiogroup"
          aria-label={label}
          className="flex-row gap-2"
          style={{paddingHorizontal: bleed}}>
          {options.map((option, index) => (
            <Radio
              key={option.label}
              option={option}
              onLayout={({nativeEvent}) =>
                (starts.current[index] = nativeEvent.layout.x)
              }
              className={clsx(
                'min-h-11 justify-center rounded-full px-4',
                option.chosen ? 'bg-solid' : 'bg-soft',
              )}>
              <Label
                weight="semibold"
                tone={option.chosen ? 'onSolid' : 'strong'}>
                {option.label}
              </Label>
            </Radio>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
