import type {Config} from 'tailwindcss';
import {
  COLUMN_DP,
  FONTS,
  PALETTES,
  RADII,
  TYPE_SCALE,
} from './src/constants/tokens';

const mapValues = <From, To>(
  record: Record<string, From>,
  convert: (value: From, key: string) => To,
) =>
  Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, convert(value, key)]),
  );

const rem = (px: number) => `${px / 16}rem`;
const halfSteps = Array.from({length: 161}, (_, index) => index / 2);

export default {
  content: ['./*.tsx', './{src,platform,dev}/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's types declare no export
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Otherwise every element carries some fifty unused variables, which slows each restyle.
  experimental: {optimizeUniversalDefaults: true},
  theme: {
    // PaletteScope gives each variable its light or dark value.
    colors: {
      transparent: 'transparent',
      ...mapValues(PALETTES.light, (_, role) => `var(--${role})`),
    },
    fontFamily: mapValues(FONTS, font => [font, 'sans-serif']),
    fontWeight: {},
    // Type is in rem and space in px, so a larger system font grows the words and not the gaps.
    fontSize: mapValues(TYPE_SCALE, ([size, line]): [string, string] => [
      rem(size),
      rem(line),
    ]),
    spacing: Object.fromEntries(halfSteps.map(step => [step, `${step * 4}px`])),
    borderRadius: mapValues(RADII, radius => `${radius}px`),
    extend: {maxWidth: {column: `${COLUMN_DP}px`}},
  },
} satisfies Config;
