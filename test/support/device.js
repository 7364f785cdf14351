import {defaultRules} from '../../src/constants/presets';
import {openTapside} from '../../src/store/openTapside';
import {createMemoryStore} from './memoryStore';
import {winnersOf} from './rallies';

/** Lets every pending promise run. */
export const settle = () => new Promise(resolve => setImmediate(resolve));

/** Fakes the clock and the timers for each test of a file. */
export function fakeTheClock() {
  beforeEach(() =>
    jest.useFakeTimers({
      now: Date.parse('2027-01-08T18:00:00Z'),
      doNotFake: ['setImmediate'],
    }),
  );
  afterEach(() => jest.useRealTimers());
}

/** The app without its screens, on the real stores and storage over a store in memory. */
export async function launch({
  storage = createMemoryStore(),
  ...services
} = {}) {
  const cues = [];
  const app = await openTapside({
    storage,
    haptics: {play: cue => cues.push(cue)},
    ...services,
  });
  const notices = [app.notices.getState().latest].filter(Boolean);
  app.notices.subscribe(
    (state, before) =>
      state.latest !== before.latest && notices.push(state.latest),
  );
  await app.catchUp();

  const device = {
    app,
    storage,
    cues,
    notices,
    get live() {
      return app.live.getState();
    },
    get history() {
      return app.history.getState();
    },
    get settings() {
      return app.settings.getState();
    },
    get sync() {
      return app.sync.getState().status;
    },
    get match() {
      return device.live.current?.record.match;
    },
    get opponents() {
      return device.history.entries
        .map(({match}) => match.opponentLabel)
        .sort();
    },

    start: (sport, {rules, ...form} = {}) =>
      device.live.start(sport, {
        rules: {...defaultRules(sport), ...rules},
        firstServerChoice: 'me',
        opponentLabel: 'Sam',
        workoutOn: false,
        hintsOn: true,
        ...form,
      }),

    play: rallies =>
      winnersOf(rallies).forEach(winner => device.live.score(winner)),

    /** Wins one game of squash 11-0 and returns the match's id. */
    async finishMatch(opponentLabel = 'Sam') {
      await device.start('squash', {opponentLabel, rules: {bestOf: 1}});
      device.play('m'.repeat(11));
      return device.match.id;
    },

    /** Kills the app at once and launches it on what had been stored. */
    relaunch() {
      app.close();
      return launch({storage, ...services});
    },
  };
  return device;
}
