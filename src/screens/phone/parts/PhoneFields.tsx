import {View} from 'react-native';
import {fieldList, type FoldProps} from '../../../components/form/fieldList';
import type {StepperField, ToggleField} from '../../../components/form/fields';
import {useScrollToError} from '../../../components/form/ScrollContent';
import {StepButton} from '../../../components/form/StepButton';
import {SwitchTrack} from '../../../components/form/SwitchTrack';
import {Icon} from '../../../components/Icon';
import {Label} from '../../../components/Label';
import {Tappable} from '../../../components/Tappable';
import {FieldError} from './FieldError';
import {Segments} from './Segments';

const ROW = 'min-h-11 flex-row items-center gap-3';

const Toggle = ({label, on, toggle}: ToggleField) => (
  <Tappable role="switch" aria-checked={on} onPress={toggle} className={ROW}>
    <Label weight="medium" className="flex-1">
      {label}
    </Label>
    <SwitchTrack on={on} width={64} height={32} />
  </Tappable>
);

function Stepper({field, attempts}: {field: StepperField; attempts: number}) {
  const view = useScrollToError(field.error !== undefined, attempts);
  return (
    <View ref={view} role="group" aria-label={field.label} className="-mb-2">
      <View className={ROW}>
        <Label weight="medium" className="flex-1">
          {field.label}
        </Label>
        <StepButton field={field} by={-1} />
        <Label
          aria-live="polite"
          size="lead"
          weight="semibold"
          className="min-w-7 text-center">
          {field.value}
        </Label>
        <StepButton field={field} by={1} />
      </View>
      <FieldError message={field.error} />
    </View>
  );
}

const Fold = ({label, open, onPress}: FoldProps) => (
  <Tappable aria-expanded={open} onPress={onPress} className={ROW}>
    <Label weight="semibold" className="flex-1">
      {label}
    </Label>
    <Icon name={open ? 'fold' : 'unfold'} />
  </Tappable>
);

export const PhoneFields = fieldList({Toggle, Choice: Segments, Stepper, Fold});
