import {t} from 'i18next';
import {View} from 'react-native';
import {Icon} from '../Icon';
import {Tappable} from '../Tappable';
import type {StepperField} from './fields';

export function StepButton({
  field: {value, min, max, onChange},
  by,
}: {
  field: StepperField;
  by: 1 | -1;
}) {
  const next = value + by;
  return (
    <Tappable
      aria-label={t(by > 0 ? 'action.raise' : 'action.lower')}
      disabled={next < min || next > max}
      onPress={() => onChange(next)}
      className="size-12 items-center justify-center rounded-full">
      <View className="size-9 items-center justify-center rounded-full border border-outline">
        <Icon name={by > 0 ? 'add' : 'subtract'} />
      </View>
    </Tappable>
  );
}
