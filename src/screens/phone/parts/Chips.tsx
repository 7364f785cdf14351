import {clsx} from 'clsx';
import {ScrollView, View} from 'react-native';
import type {ChoiceField} from '../../../components/form/fields';
import {Label} from '../../../components/Label';
import {Radio} from './Radio';

/** A sideways row of pills that runs out to the edges, `bleed` beyond its column. */
export const Chips = ({
  field: {label, options},
  bleed = 20,
}: {
  field: ChoiceField;
  bleed?: number;
}) => (
  <View style={{marginHorizontal: -bleed}}>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled">
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row gap-2"
        style={{paddingHorizontal: bleed}}>
        {options.map(option => (
          <Radio
            key={option.label}
            option={option}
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
