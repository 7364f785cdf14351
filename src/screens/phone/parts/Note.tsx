import {View} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';
import {Label} from '../../../components/Label';
import type {ColorRole} from '../../../constants/tokens';
import {CARD_SHADOW} from './Card';

interface Props {
  icon?: IconName;
  tone?: ColorRole;
  children?: string;
}

/** A remark on a page or in a toast. Unless told otherwise, a warning. */
export const Note = ({
  icon = 'warning',
  tone = 'dangerText',
  children,
}: Props) => (
  <View
    className="min-h-12 flex-row items-center gap-3 rounded-field border border-rim bg-sheet px-4 py-3"
    style={CARD_SHADOW}>
    <Icon name={icon} tone={tone} />
    <Label className="flex-1">{children}</Label>
  </View>
);
