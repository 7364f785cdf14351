import fc from 'fast-check';
import {defaultRules} from '../../src/constants/presets';
import {SPORTS} from '../../src/constants/sports';
import {replay, replayEach} from '../../src/engine';
import {rulesSchema, TARGETS} from '../../src/models/rules';
import {otherSide, SIDES} from '../../src/models/side';
import {SPORT_IDS} from '../../src/models/sport';

fc.configureGlobal({seed: 7, numRuns: 400});

const side = fc.constantFrom(...SIDES);
const target = fc.constantFrom(...TARGETS);
const EXTRAS = {
  doubles: fc.boolean(),
  starPoint: fc.boolean(),
  finalSet: fc.constantFrom('same', 'advantage', 'tiebreak10'),
  decidingTarget: fc.option(target),
  scoring: fc.constantFrom('rally', 'sideOut'),
};

const legalRules = sport =>
  fc
    .record({
      bestOf: fc.constantFrom(...SPORTS[sport].bestOf),
      noAd: fc.boolean(),
      tiebreak: fc.boolean(),
      matchTiebreak: fc.boolean(),
      target,
      winBy: fc.constantFrom(1, 2),
      cap: fc.option(fc.integer({min: 12, max: 30})),
      ...Object.fromEntries(
        SPORTS[sport].extras.map(field => [field, EXTRAS[field]]),
      ),
    })
    .map(changes => ({...defaultRules(sport), ...changes}))
    .filter(rules => rulesSchema.safeParse(rules).success);

const setups = fc.constantFrom(...SPORT_IDS).chain(sport =>
  fc.record({
    sport: fc.constant(sport),
    rules: legalRules(sport),
    firstServer: side,
  }),
);

/** Runs of level points and level games, so that deuces, caps and tiebreaks come up often. */
const stretch = fc.oneof(
  fc.array(side, {maxLength: 12}),
  fc.nat(30).map(count => Array(count).fill(SIDES).flat()),
  fc.nat(6).map(count =>
    Array(count)
      .fill(SIDES.flatMap(winner => Array(4).fill(winner)))
      .flat(),
  ),
);
const rallies = fc
  .array(stretch, {maxLength: 60, size: 'max'})
  .map(stretches => stretches.flat());

const holds = (name, check) =>
  test(name, () => fc.assert(fc.property(setups, rallies, check)));

holds(
  'a side holds a stake exactly when its next rally wins that thing',
  (setup, winners) => {
    for (const before of replayEach(setup, winners).slice(-25)) {
      for (const winner of SIDES) {
        const {score} = replay(setup, [
          ...winners.slice(0, before.rallies),
          winner,
        ]);
        const won = [
          score.winner !== before.winner && 'match',
          score.sets.length > before.score.sets.length &&
            SPORTS[setup.sport].unit,
          score.games[winner] > before.score.games[winner] && 'game',
        ];
        expect(before.stakes[winner]).toBe(won.find(Boolean) ?? null);
      }
    }
  },
);

const SWAPS = {
  me: 'opp',
  opp: 'me',
  tiebreakMe: 'tiebreakOpp',
  tiebreakOpp: 'tiebreakMe',
};
const mirrored = value =>
  JSON.parse(
    JSON.stringify(value).replace(
      /"(\w+)"/g,
      (_, word) => `"${SWAPS[word] ?? word}"`,
    ),
  );
const unordered = position => ({
  ...position,
  choices: new Set(position.choices),
});

holds('swapping the sides mirrors everything', (setup, winners) => {
  expect(unordered(replay(mirrored(setup), winners.map(otherSide)))).toEqual(
    unordered(mirrored(replay(setup, winners))),
  );
});

holds('nothing counts after the end', (setup, winners) => {
  const finished = [...winners, ...Array(150).fill('me')];
  const end = replay(setup, finished);
  expect(end.winner).toBe(finished[end.rallies - 1]);
  expect(
    replay(setup, [...finished.slice(0, end.rallies), ...winners]),
  ).toEqual(end);
});

function expectLegalFinish(a, b, goal, margin, cap = null) {
  const isOver = (high, low) =>
    high === cap || (high >= goal && high - low >= margin);
  const [high, low] = [Math.max(a, b), Math.min(a, b)];
  expect([isOver(high - 1, low), isOver(high, low)]).toEqual([false, true]);
}

holds("every finished set's score is legal", (setup, winners) => {
  const {rules} = setup;
  replay(setup, winners).score.sets.forEach(
    ({me, opp, tiebreakMe, tiebreakOpp}, index) => {
      const isLast = index === rules.bestOf - 1;
      const tiebreakTo = {
        same: rules.tiebreak && 7,
        advantage: false,
        tiebreak10: 10,
      }[isLast ? rules.finalSet : 'same'];
      if (rules.kind === 'rally') {
        const goal =
          isLast && index > 0
            ? Math.min(rules.target, rules.decidingTarget ?? 99)
            : rules.target;
        expectLegalFinish(me, opp, goal, rules.winBy, rules.cap);
      } else if (isLast && rules.matchTiebreak) {
        expect(me + opp).toBe(1);
        expectLegalFinish(tiebreakMe, tiebreakOpp, 10, 2);
      } else if (tiebreakTo && Math.min(me, opp) >= 6) {
        expect(me + opp).toBe(13);
        expectLegalFinish(tiebreakMe, tiebreakOpp, tiebreakTo, 2);
      } else {
        expect(tiebreakMe).toBeNull();
        expectLegalFinish(me, opp, 6, 2);
      }
    },
  );
});
