import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, Ellipse, RadialGradient, Stop} from 'react-native-svg';
import type {ColorRole} from '../constants/tokens';
import {usePalette} from './PaletteScope';

interface Props {
  hue: ColorRole;
  /** The ellipse, in hundredths of the area that `className` gives it. */
  at: {cx: number; cy: number; rx: number; ry: number; turn?: number};
  opacity: number;
  className: string;
}

/** A streak of coloured light behind other content. */
export function Glow({
  hue,
  at: {turn = 0, ...ellipse},
  opacity,
  className,
}: Props) {
  const id = useId();
  const color = usePalette()[hue];
  return (
    <View aria-hidden className={className} style={{pointerEvents: 'none'}}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={id}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop
              offset={0.55}
              stopColor={color}
              stopOpacity={opacity * 0.35}
            />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse
          {...ellipse}
          fill={`url(#${id})`}
          transform={`rotate(${turn} ${ellipse.cx} ${ellipse.cy})`}
        />
      </Svg>
    </View>
  );
}
