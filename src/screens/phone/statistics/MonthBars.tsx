import {Fragment} from 'react';
import Svg, {G, Rect, Text} from 'react-native-svg';
import {usePalette} from '../../../components/PaletteScope';
import {FONTS} from '../../../constants/tokens';
import {rateOf, type MonthResult} from '../../../engine/statistics';
import {writeRate} from '../../../utils/figures';
import {writeDate} from '../../../utils/time';

const HEIGHT = 140;
const BASE = 118;
const FULL_BAR = 96;
/** A month of losses still has a bar, unlike a month without matches. */
const LEAST_BAR = 4;

export function MonthBars({
  months,
  width,
}: {
  months: MonthResult[];
  width: number;
}) {
  const palette = usePalette();
  const column = width / months.length;
  const barWidth = Math.min(column - 12, 44);

  return (
    <Svg width={width} height={HEIGHT}>
      <G
        fontFamily={FONTS.regular}
        fontSize={12}
        textAnchor="middle"
        fill={palette.quiet}>
        {months.map((result, index) => {
          const rate = rateOf(result);
          const centre = (index + 0.5) * column;
          const height =
            rate === null ? 0 : Math.max(rate * FULL_BAR, LEAST_BAR);
          return (
            <Fragment key={index}>
              <Rect
                x={centre - barWidth / 2}
                y={BASE - height}
                width={barWidth}
                height={height}
                rx={Math.min(10, height / 2)}
                fill={palette.meMark}
              />
              <Text
                x={centre}
                y={BASE - height - 7}
                fontFamily={FONTS.semibold}
                fill={palette.strong}>
                {writeRate(result)}
              </Text>
              <Text x={centre} y={HEIGHT - 4}>
                {writeDate(result.month, 'month')}
              </Text>
            </Fragment>
          );
        })}
      </G>
    </Svg>
  );
}
