import {View} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';
import {Label} from '../../../components/Label';
import {useScoreboard} from '../../../hooks/useScoreboard';
import type {Scoreboard} from '../../../utils/scoreboard';

export const INK_PILL =
  'max-w-full flex-row items-center gap-2 rounded-[18px] bg-ink px-3 py-1.5';

interface Props {
  text(board: Scoreboard): string | null;
  tone: 'stake' | 'hint';
  icon?: IconName;
}

/** A banner or hint, for as long as the scoreboard has one. */
export function InkPill({text, tone, icon}: Props) {
  const shown = useScoreboard(text);
  return (
    shown !== null && (
      <View className={INK_PILL}>
        {icon && <Icon name={icon} tone={tone} size={16} />}
        <Label size={15} weight="semibold" tone={tone}>
          {shown}
        </Label>
      </View>
    )
  );
}
