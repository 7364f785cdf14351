import {
  gamesAll,
  level,
  mine,
  myGames,
  theirGames,
  theirs,
} from '../../support/rallies';
import {LONG_NAME} from './looks';

const twoTiebreakSets =
  gamesAll(6) + level(10) + 'mm' + gamesAll(6) + level(5) + 'oo';
const twoDeuceGames = level(12) + 'mm' + level(10) + 'oo';

/** One rally from the end of five sets. */
export const FIVE_SETS = {
  sport: 'tennis',
  rules: {bestOf: 5},
  opponentLabel: LONG_NAME,
  workoutOn: true,
  rallies:
    twoTiebreakSets.repeat(2) + gamesAll(4) + theirGames(1) + level(3) + 'o',
};

/** The positions that put the most on a Match screen. */
export const CROWDED_POSITIONS = {
  plain: {
    sport: 'tennis',
    workoutOn: true,
    rallies: gamesAll(4) + myGames(2) + gamesAll(2) + 'mom',
  },
  fiveSets: FIVE_SETS,
  defaults: {sport: 'squash', opponentLabel: 'Opponent', rallies: 'o'},
  hint: {sport: 'padel', rallies: myGames(1)},
  tiebreak: {
    sport: 'padel',
    rules: {matchTiebreak: true},
    rallies: myGames(6) + theirGames(6) + theirs(3) + mine(9),
  },
  bothSides: {sport: 'badminton', rallies: mine(21) + theirs(21) + level(29)},
  sideOut: {
    sport: 'pickleball',
    rules: {scoring: 'sideOut', doubles: true},
    rallies: mine(11) + theirs(10) + mine(12),
  },
  sevenGames: {
    sport: 'tabletennis',
    rules: {bestOf: 7},
    opponentLabel: 'Opponent',
    rallies: twoDeuceGames.repeat(3) + level(100),
  },
  beach: {
    sport: 'beachvolley',
    opponentLabel: 'Opponent',
    rallies: level(3) + 'o',
  },
};
