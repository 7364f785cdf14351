import {View} from 'react-native';
import type {StepperField} from '../../../components/form/fields';
import {useScrollToError} from '../../../components/form/ScrollContent';
import {StepButton} from '../../../components/form/StepButton';
import {Label} from '../../../components/Label';
import {WatchNote} from './WatchText';

export function WatchStepper({
  field,
  attempts,
}: {
  field: StepperField;
  attempts: number;
}) {
  const view = useScrollToError(field.error !== undefined, attempts);
  return (
    <View
      ref={view}
      role="group"
      aria-label={field.label}
      className="rounded-card bg-soft p-0.5">
      <View className="flex-row items-center">
        <StepButton field={field} by={-1} />
        <View className="flex-1 items-center">
          <Label size="small" tone="quiet">
            {field.label}
          </Label>
          <Label aria-live="polite" size="heading" weight="semibold">
            {field.value}
          </Label>
        </View>
        <StepButton field={field} by={1} />
      </View>
      {field.error !== undefined && (
        <WatchNote role="alert" aria-live="assertive" tone="dangerText">
          {field.error}
        </WatchNote>
      )}
    </View>
  );
}
