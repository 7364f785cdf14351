import {clsx} from 'clsx';
import {t} from 'i18next';
import {useMemo, useState} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {TextInput, View} from 'react-native';
import {choiceField} from '../../../components/form/fields';
import {useScrollToError} from '../../../components/form/ScrollContent';
import {Label} from '../../../components/Label';
import {opponentNames} from '../../../engine/statistics';
import {useHistory} from '../../../hooks/useStores';
import {charactersOf, OPPONENT_LIMIT} from '../../../models/opponent';
import {Chips} from './Chips';
import {FieldError} from './FieldError';

const NAMES_OFFERED = 8;

interface Props<Form extends FieldValues> {
  control: Control<Form>;
  name: FieldPathByValue<Form, string>;
  label: string;
  autoFocus?: boolean;
  offersEarlier?: boolean;
  onSubmit?(): void;
  onLeave?(): void;
}

/** An opponent's name. One that is too long is refused, never cut. */
export function NameField<Form extends FieldValues>({
  control,
  name,
  label,
  autoFocus,
  offersEarlier,
  onSubmit,
  onLeave,
}: Props<Form>) {
  const {
    field: {value, onChange},
    fieldState: {error},
    formState,
  } = useController({control, name});
  const view = useScrollToError(error !== undefined, formState.submitCount);
  const [focused, setFocused] = useState(false);
  const entries = useHistory(state => state.entries);
  const earlier = useMemo(
    () => (offersEarlier ? opponentNames(entries).slice(0, NAMES_OFFERED) : []),
    [entries, offersEarlier],
  );
  const restingBorder = focused ? 'border-strong' : 'border-outline';

  return (
    <View ref={view} className="gap-1.5">
      <Label weight="medium">{label}</Label>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit?.()}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onLeave?.();
        }}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
        selectTextOnFocus
        className={clsx(
          'min-h-12 rounded-field bg-card font-regular text-heading text-strong web:outline-none',
          focused ? 'border-2 px-[15px]' : 'border px-4',
          error ? 'border-dangerText' : restingBorder,
        )}
      />
      <View className="flex-row justify-between gap-2">
        <FieldError
          message={
            error &&
            t(
              error.message === 'nameTooLong'
                ? 'errors.nameTooLong'
                : 'errors.nameMissing',
            )
          }
        />
        <Label
          size="small"
          tone="quiet">{`${charactersOf(value).length}/${OPPONENT_LIMIT}`}</Label>
      </View>
      {earlier.length > 0 && (
        <Chips
          bleed={16}
          field={choiceField<string>(
            t('opponent.earlier'),
            value,
            earlier.map(known => [known, known]),
            onChange,
          )}
        />
      )}
    </View>
  );
}
