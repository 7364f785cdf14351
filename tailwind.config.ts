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

const UNUSED_PLUGINS = [
  'backdropFilter',
  'borderSpacing',
  'contain',
  'filter',
  'fontVariantNumeric',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
];

export default {
  content: [
    './App.tsx',
    './WatchApp.tsx',
    './src/**/*.{ts,tsx}',
    './platform/**/*.tsx',
    './dev/**/*.tsx',
  ],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's types declare no export
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each of these would put its variables on every element, which slows every restyle.
  corePlugins: Object.fromEntries(UNUSED_PLUGINS.map(name => [name, false])),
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
