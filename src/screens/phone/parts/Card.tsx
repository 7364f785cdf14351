import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useWindowDimensions, View, type ViewProps} from 'react-native';
import {Label} from '../../../components/Label';
import {COLUMN_DP} from '../../../constants/tokens';

export const CARD = 'rounded-card border border-rim bg-card';
export const CARD_SHADOW = {boxShadow: '4px 4px 10px rgba(0, 0, 0, 0.05)'};

/** The room inside a card: the column less its gutters, and the card's rim and padding. */
export const useCardWidth = () =>
  Math.min(useWindowDimensions().width, COLUMN_DP) - 2 * (20 + 1 + 16);

interface Props extends ViewProps {
  title?: string;
  /** Beside the title. */
  aside?: ReactNode;
}

export const Card = ({title, aside, className, children, ...view}: Props) => (
  <View
    className={clsx(CARD, 'gap-3 p-4', className)}
    style={CARD_SHADOW}
    {...view}>
    {title !== undefined && (
      <View className="flex-row items-center justify-between gap-2">
        <Label
          headingLevel={2}
          size="heading"
          weight="semibold"
          className="shrink">
          {title}
        </Label>
        {aside}
      </View>
    )}
    {children}
  </View>
);
