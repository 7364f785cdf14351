import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {ICONS, THIN} from '../assets/icons';
import {SPORT_GLYPHS} from '../assets/sportGlyphs';
import type {ColorRole} from '../constants/tokens';
import type {Sport} from '../models/sport';
import {usePalette} from './PaletteScope';

export type IconName = keyof typeof ICONS | Sport;

interface Props {
  name: IconName;
  size?: number;
  tone?: ColorRole;
}

const isSport = (name: IconName): name is Sport => name in SPORT_GLYPHS;

export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'strong',
}: Props) {
  const color = usePalette()[tone];
  if (!isSport(name)) {
    const Glyph = ICONS[name];
    return (
      <Glyph
        aria-hidden
        size={size}
        color={color}
        variant={name in THIN ? 'Linear' : 'Bold'}
      />
    );
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      {SPORT_GLYPHS[name].map(({d, turn = 0, stroke}, index) => (
        <Path
          key={index}
          d={d}
          transform={`rotate(${turn} 12 12)`}
          fill={stroke ? 'none' : color}
          fillRule="evenodd"
          stroke={stroke ? color : 'none'}
          strokeWidth={stroke}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
});
