/** Fills are the same on every page. A label on any of them is `ink`. */
const FILLS = {
  me: '#BCDC64',
  opp: '#9191F1',
  oppGlow: '#7676EE',
  stake: '#FED376',
  hint: '#5BC8FF',
  danger: '#FD504F',
  ink: '#16181B',
  chalk: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

const light = {
  ...FILLS,
  page: '#F4F4F5',
  card: 'rgba(255, 255, 255, 0.4)',
  rim: '#FFFFFF',
  sheet: '#F8F8F9',
  soft: '#E4E4E8',
  solid: '#1B1D21',
  onSolid: '#FFFFFF',
  strong: '#16181B',
  quiet: '#55575C',
  outline: '#717181',
  meText: '#4F5D2A',
  meMark: '#677C37',
  oppText: '#5454A9',
  stakeText: '#6B5932',
  hintText: '#326E8C',
  dangerText: '#B43938',
};

export type Palette = typeof light;
export type ColorRole = keyof Palette;

const dark: Palette = {
  ...FILLS,
  page: '#16181B',
  card: 'rgba(42, 45, 51, 0.4)',
  rim: '#2A2D33',
  sheet: '#24262C',
  soft: '#2E3137',
  solid: '#F4F4F5',
  onSolid: '#16181B',
  strong: '#FFFFFF',
  quiet: '#AAABAD',
  outline: '#7F8185',
  meText: '#BCDC64',
  meMark: '#BCDC64',
  oppText: '#A3A3F4',
  stakeText: '#FED376',
  hintText: '#5BC8FF',
  dangerText: '#FD7372',
};

const watch: Palette = {...dark, page: '#000000', soft: '#232529'};

export const PALETTES = {light, dark, watch};

export const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

/** Font size and line height. */
export const TYPE_SCALE = {
  small: [12, 16],
  body: [14, 20],
  heading: [16, 22],
  lead: [18, 24],
  figure: [20, 28],
  title: [26, 34],
  hero: [48, 58],
} as const;

export const RADII = {none: 0, mark: 3, field: 16, card: 24, full: 9999};

/** The phone's pages are one centred column, this wide at most. */
export const COLUMN_DP = 450;

/** The phone's floating tab bar. */
export const DOCK = {height: 68, margin: 18};
