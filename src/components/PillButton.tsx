import {clsx} from 'clsx';
import {View} from 'react-native';
import {Icon, type IconName} from './Icon';
import {InstantButton} from './InstantButton';
import {Label, type Tone} from './Label';
import {SetScores} from './score/SetScores';
import {Tappable} from './Tappable';

const VARIANTS = {
  solid: {fill: 'bg-solid', tone: 'onSolid'},
  lime: {fill: 'bg-me', tone: 'ink'},
  soft: {fill: 'bg-soft', tone: 'strong'},
  danger: {fill: 'bg-soft', tone: 'dangerText'},
} satisfies Record<string, {fill: string; tone: Tone}>;

export interface Action {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** The score that this action leads to. */
  scores?: string[];
  disabled?: boolean;
  /** For a button that is used between rallies. */
  instant?: boolean;
}

export function PillButton({
  label,
  variant = 'solid',
  icon,
  scores,
  instant,
  className,
  ...tappable
}: Action & {className?: string}) {
  const {fill, tone} = VARIANTS[variant];
  const Button = instant ? InstantButton : Tappable;
  return (
    <Button
      className={clsx(
        'min-h-12 flex-row items-center justify-center gap-2 rounded-full px-4 py-1.5',
        fill,
        className,
      )}
      {...tappable}>
      {icon && <Icon name={icon} tone={tone} />}
      <View className="shrink">
        <Label
          weight="semibold"
          tone={tone}
          size={variant === 'lime' ? 'heading' : 'body'}
          className="text-center">
          {label}
        </Label>
        {scores && (
          <SetScores
            scores={scores}
            size="small"
            weight="regular"
            tone={tone}
            centred
          />
        )}
      </View>
    </Button>
  );
}
