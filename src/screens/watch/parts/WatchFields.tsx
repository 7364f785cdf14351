import {clsx} from 'clsx';
import {t} from 'i18next';
import {View} from 'react-native';
import {fieldList, type FoldProps} from '../../../components/form/fieldList';
import type {ChoiceField, ToggleField} from '../../../components/form/fields';
import {SwitchTrack} from '../../../components/form/SwitchTrack';
import {Icon} from '../../../components/Icon';
import {Label} from '../../../components/Label';
import {WatchRow} from './WatchRow';
import {WatchStepper} from './WatchStepper';

const Toggle = ({label, on, toggle}: ToggleField) => (
  <WatchRow
    role="switch"
    aria-checked={on}
    label={label}
    onPress={toggle}
    trailing={<SwitchTrack on={on} width={30} height={20} />}
  />
);

/** Each tap moves to the next option; the dots show how many there are. */
function Choice({label, options}: ChoiceField) {
  const chosen = options.findIndex(option => option.chosen);
  const dots = (
    <View className="mr-1 max-w-6.5 flex-row flex-wrap justify-end gap-0.5">
      {options.map(option => (
        <View
          key={option.label}
          className={clsx(
            'size-[5px] rounded-full',
            option.chosen ? 'bg-me' : 'bg-outline',
          )}
        />
      ))}
    </View>
  );
  return (
    <WatchRow
      trailing={dots}
      onPress={() => options[(chosen + 1) % options.length]?.choose()}>
      <Label size="small" tone="quiet">
        {label}
      </Label>
      <Label weight="semibold">
        {options[chosen]?.label ?? t('preset.custom')}
      </Label>
    </WatchRow>
  );
}

const Fold = ({label, open, onPress}: FoldProps) => (
  <WatchRow
    label={label}
    aria-expanded={open}
    trailing={<Icon name={open ? 'fold' : 'unfold'} />}
    onPress={onPress}
  />
);

export const WatchFields = fieldList({
  Toggle,
  Choice,
  Stepper: WatchStepper,
  Fold,
});
