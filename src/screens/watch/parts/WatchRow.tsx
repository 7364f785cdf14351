import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';
import {Label} from '../../../components/Label';
import {Tappable, type TappableProps} from '../../../components/Tappable';
import type {ColorRole} from '../../../constants/tokens';

interface Props extends Omit<TappableProps, 'children'> {
  label?: string;
  detail?: string;
  icon?: IconName;
  iconTone?: ColorRole;
  trailing?: ReactNode;
  /** Between the label and the detail. */
  children?: ReactNode;
}

export function WatchRow({
  label,
  detail,
  icon,
  iconTone = 'me',
  trailing,
  children,
  ...tappable
}: Props) {
  return (
    <Tappable
      className={clsx(
        'min-h-12.5 flex-row items-center gap-1.5 rounded-card bg-soft py-1.5 pr-2',
        icon ? 'pl-2' : 'pl-3',
      )}
      {...tappable}>
      {icon && (
        <View className="size-7.5 items-center justify-center rounded-full bg-ink">
          <Icon name={icon} tone={iconTone} size={19} />
        </View>
      )}
      <View className="flex-1">
        {label !== undefined && <Label weight="semibold">{label}</Label>}
        {children}
        {detail !== undefined && (
          <Label size="small" tone="quiet">
            {detail}
          </Label>
        )}
      </View>
      {trailing}
    </Tappable>
  );
}
