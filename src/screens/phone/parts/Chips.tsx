import {clsx} from 'clsx';
import {ScrollView, View} from 'react-native';
import type {ChoiceField} from '../../../components/form/fields';
import {Label} from '../../../components/Label';
import {Tappable} from '../../../components/Tappable';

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
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={option.chosen}
            onPress={option.choose}
            className={clsx(
              'min-h-11 justify-center rounded-full px-4',
              option.chosen ? 'bg-solid' : 'bg-soft',
            )}>
            <Label
              weight="semibold"
              tone={option.chosen ? 'onSolid' : 'strong'}>
              {option.label}
            </Label>
          </Tappable>
        ))}
      </View>
    </ScrollView>
  </View>
);
