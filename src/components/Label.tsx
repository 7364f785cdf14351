import {clsx} from 'clsx';
import {Text, type TextProps} from 'react-native';

const SIZES = {
  small: 'text-small',
  body: 'text-body',
  heading: 'text-heading',
  lead: 'text-lead',
  figure: 'text-figure',
  title: 'text-title',
  hero: 'text-hero',
};

const WEIGHTS = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const TONES = {
  strong: 'text-strong',
  quiet: 'text-quiet',
  onSolid: 'text-onSolid',
  meText: 'text-meText',
  oppText: 'text-oppText',
  stakeText: 'text-stakeText',
  hintText: 'text-hintText',
  dangerText: 'text-dangerText',
  // On a coloured fill:
  ink: 'text-ink',
  // On an ink pill:
  chalk: 'text-chalk',
  stake: 'text-stake',
  hint: 'text-hint',
};
export type Tone = keyof typeof TONES;

export interface LabelProps extends TextProps {
  /** A number is a size in dp that the system's font size leaves alone, for text fitted to a score zone. */
  size?: keyof typeof SIZES | number;
  weight?: keyof typeof WEIGHTS;
  tone?: Tone;
  headingLevel?: 1 | 2 | 3;
}

export function Label({
  size = 'body',
  weight = 'regular',
  tone = 'strong',
  headingLevel,
  className,
  style,
  ...text
}: LabelProps) {
  const isFitted = typeof size === 'number';
  return (
    <Text
      className={clsx(
        !isFitted && SIZES[size],
        WEIGHTS[weight],
        TONES[tone],
        className,
      )}
      style={
        isFitted
          ? [{fontSize: size, lineHeight: Math.round(size * 1.2)}, style]
          : style
      }
      allowFontScaling={!isFitted}
      {...(headingLevel && {role: 'heading', 'aria-level': headingLevel})}
      {...text}
    />
  );
}
