import type {Sport} from '../models/sport';

/** A path on Iconsax's 24 × 24 grid. It is filled unless it has a `stroke` width. */
interface Shape {
  d: string;
  /** Degrees around the centre. */
  turn?: number;
  stroke?: number;
}

const disc = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

const holes = (r: number, ...centres: [number, number][]) =>
  centres.map(([x, y]) => disc(x, y, r)).join('');

export const SPORT_GLYPHS: Record<Sport, Shape[]> = {
  tennis: [
    {turn: 35, d: 'M4.28 5.64A7.4 7.4 0 0 1 4.28 18.36A10 10 0 0 1 4.28 5.64Z'},
    {
      turn: 215,
      d: 'M4.28 5.64A7.4 7.4 0 0 1 4.28 18.36A10 10 0 0 1 4.28 5.64Z',
    },
    {
      turn: 35,
      d: 'M5.42 4.47A10 10 0 0 1 18.58 4.47A9 9 0 0 0 18.58 19.53A10 10 0 0 1 5.42 19.53A9 9 0 0 0 5.42 4.47Z',
    },
  ],
  padel: [
    {
      turn: 45,
      d:
        'M12 .6c4.4 0 7.4 3 7.4 7.1c0 4.4-3.6 6.5-5.9 10.3v5.7a1.5 1.5 0 0 1-3 0V18C8.2 14.2 4.6 12.1 4.6 7.7C4.6 3.6 7.6 .6 12 .6ZM10.1 13.4h3.8L12 16.2Z' +
        holes(
          1,
          [10.3, 4.5],
          [13.7, 4.5],
          [8.6, 7.4],
          [12, 7.4],
          [15.4, 7.4],
          [10.3, 10.3],
          [13.7, 10.3],
        ),
    },
  ],
  badminton: [
    {turn: 40, d: 'M8.7 18h6.6v1.5a3.3 3.3 0 0 1-6.6 0Z'},
    {turn: 40, d: 'M9.7 4.2a2.3 2.3 0 0 1 4.6 0L12.7 16.7h-1.4Z'},
    {turn: 40, d: 'M3.9 5.9a2.3 2.3 0 0 1 4.5-1L10.1 16.7H8.6Z'},
    {turn: 40, d: 'M20.1 5.9a2.3 2.3 0 0 0-4.5-1L13.9 16.7h1.5Z'},
  ],
  pickleball: [
    {
      turn: 15,
      d:
        disc(12, 12, 10) +
        holes(
          1.6,
          [12, 12],
          [18, 12],
          [6, 12],
          [9, 6.8],
          [15, 6.8],
          [9, 17.2],
          [15, 17.2],
        ),
    },
  ],
  squash: [
    {
      turn: 45,
      stroke: 1.8,
      d: 'M12 .9c3 0 4.9 2.1 4.9 5c0 3.7-3.3 7-4.9 10.6C10.4 12.9 7.1 9.6 7.1 5.9C7.1 3 9 .9 12 .9Z',
    },
    {
      turn: 45,
      stroke: 0.9,
      d: 'M10.5 1.5v11M13.5 1.5v11M7.5 4.7h9M7.7 7.7h8.6M9.2 10.7h5.6',
    },
    {turn: 45, stroke: 2.4, d: 'M12 16.5v7.5'},
    {d: disc(18.5, 19, 2.4)},
  ],
  tabletennis: [
    {turn: -40, d: 'M6.6 14.2a7.6 7.6 0 1 1 10.8 0Z'},
    {
      turn: -40,
      d: 'M8.2 15.5h7.6c-1.5.9-2.2 1.7-2.2 3v3.7a1.6 1.6 0 0 1-3.2 0v-3.7c0-1.3-.7-2.1-2.2-3Z',
    },
    {d: disc(20.5, 4.8, 2.2)},
  ],
  beachvolley: [0, 120, 240].map(turn => ({
    turn,
    d: 'M12.71 11.61A9.3 9.3 0 0 1 13.45 8.35A13.9 13.9 0 0 1 20.49 17.29A10 10 0 0 1 17.69 20.22A10.7 10.7 0 0 0 12.71 11.61ZM14.09 7.10A9.3 9.3 0 0 1 17.68 3.77A10 10 0 0 1 21.39 15.45A15.3 15.3 0 0 0 14.09 7.10Z',
  })),
};
