import type {Rules} from '../models/rules';
import type {ServeChoice} from '../models/serve';
import type {Sport} from '../models/sport';

/** Each name is a function in the file of engine/serve/ that is called after its field. */
export interface ServeStyle {
  rotation:
    'eachGame' | 'everyTwoPoints' | 'toRallyWinner' | 'afterBothPartners';
  opener: 'alternates' | 'gameWinner';
  court:
    | 'byPointsPlayed'
    | 'byServerScore'
    | 'fromRightEachTurn'
    | 'rightInDoubles'
    | 'none';
  partner: 'inTurn' | 'byCourt';
  /** In doubles each player receives from one opponent only, and from the other after changing ends. */
  fixedReceivers?: true;
}

export interface SportProfile {
  /** What "best of" counts. */
  unit: 'set' | 'game';
  serve: ServeStyle;
  /** What players may decide on court; engine/serve/choices.ts says when. */
  choices: ServeChoice['kind'][];
  /** A function in engine/changeovers.ts. */
  changeover:
    | 'oddGames'
    | 'gameEnd'
    | 'gameEndAndHalfRoundedUp'
    | 'gameEndAndHalfRoundedDown'
    | 'everySevenPoints';
  /** The hint's wording. */
  pause: 'changeEnds' | 'gameBreak';
  bestOf: Rules['bestOf'][];
  /** The rules that setup offers beyond the basic ones. */
  extras: (
    'doubles' | 'finalSet' | 'starPoint' | 'decidingTarget' | 'scoring'
  )[];
}

export const SPORTS: Record<Sport, SportProfile> = {
  tennis: {
    unit: 'set',
    serve: {
      rotation: 'eachGame',
      opener: 'alternates',
      court: 'byPointsPlayed',
      partner: 'inTurn',
    },
    choices: ['receiverCourt', 'partner'],
    changeover: 'oddGames',
    pause: 'changeEnds',
    bestOf: [1, 3, 5],
    extras: ['doubles', 'finalSet'],
  },
  padel: {
    unit: 'set',
    serve: {
      rotation: 'eachGame',
      opener: 'alternates',
      court: 'byPointsPlayed',
      partner: 'inTurn',
    },
    choices: ['receiverCourt', 'partner'],
    changeover: 'oddGames',
    pause: 'changeEnds',
    bestOf: [1, 3, 5],
    extras: ['doubles', 'finalSet', 'starPoint'],
  },
  badminton: {
    unit: 'game',
    serve: {
      rotation: 'toRallyWinner',
      opener: 'gameWinner',
      court: 'byServerScore',
      partner: 'byCourt',
    },
    choices: ['partner'],
    changeover: 'gameEndAndHalfRoundedUp',
    pause: 'changeEnds',
    bestOf: [1, 3, 5],
    extras: ['doubles', 'decidingTarget'],
  },
  pickleball: {
    unit: 'game',
    serve: {
      rotation: 'toRallyWinner',
      opener: 'alternates',
      court: 'byServerScore',
      partner: 'byCourt',
    },
    choices: ['toss', 'partner'],
    changeover: 'gameEndAndHalfRoundedUp',
    pause: 'changeEnds',
    bestOf: [1, 3, 5],
    extras: ['doubles', 'scoring', 'decidingTarget'],
  },
  squash: {
    unit: 'game',
    serve: {
      rotation: 'toRallyWinner',
      opener: 'gameWinner',
      court: 'byServerScore',
      partner: 'inTurn',
    },
    choices: ['box'],
    changeover: 'gameEnd',
    pause: 'gameBreak',
    bestOf: [1, 3, 5],
    extras: ['decidingTarget'],
  },
  tabletennis: {
    unit: 'game',
    serve: {
      rotation: 'everyTwoPoints',
      opener: 'alternates',
      court: 'rightInDoubles',
      partner: 'inTurn',
      fixedReceivers: true,
    },
    choices: ['partner'],
    changeover: 'gameEndAndHalfRoundedDown',
    pause: 'changeEnds',
    bestOf: [1, 3, 5, 7],
    extras: ['doubles', 'decidingTarget'],
  },
  beachvolley: {
    unit: 'set',
    serve: {
      rotation: 'toRallyWinner',
      opener: 'alternates',
      court: 'none',
      partner: 'inTurn',
    },
    choices: ['toss', 'partner'],
    changeover: 'everySevenPoints',
    pause: 'changeEnds',
    bestOf: [1, 3, 5],
    extras: ['doubles', 'decidingTarget'],
  },
};

/** Side-out doubles replaces these parts of its sport's serve. */
export const SIDE_OUT_DOUBLES = {
  rotation: 'afterBothPartners',
  court: 'fromRightEachTurn',
} satisfies Partial<ServeStyle>;
