import {clsx} from 'clsx';
import {Icon, type IconName} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';
import type {ColorRole} from '../../../constants/tokens';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: ColorRole;
  outlined?: boolean;
  disabled?: boolean;
}

export const RoundButton = ({
  icon,
  label,
  tone,
  outlined,
  ...tappable
}: Props) => (
  <Tappable
    aria-label={label}
    className={clsx(
      'size-11 items-center justify-center rounded-full',
      outlined ? 'border border-strong' : 'bg-soft',
    )}
    {...tappable}>
    <Icon name={icon} tone={tone} />
  </Tappable>
);
