import {PRESETS} from '../src/constants/presets';
import {asPlayed, replay} from '../src/engine';
import {pointOf, type MatchRecord} from '../src/models/match';
import type {Side} from '../src/models/side';
import {SPORT_IDS} from '../src/models/sport';
import type {KeyValueStore} from '../src/services/keyValueStore';
import {newRecord, scored, withMatch} from '../src/store/live/record';
import {withFigures} from '../src/store/live/workoutFigures';
import {openTapside} from '../src/store/openTapside';
import {pick, seededRandom} from './seededRandom';

const OPPONENTS = [
  'Sam',
  'Sam',
  'Priya',
  'Priya',
  'Club pair',
  'Mateo',
  'Ingrid',
  'Yusuf',
] as const;
const DAY_MS = 24 * 60 * 60 * 1000;

function sampleMatch(random: () => number, startMs: number): MatchRecord {
  const between = (low: number, high: number) =>
    Math.round(low + random() * (high - low));
  const sport = pick(random, [...SPORT_IDS, 'tennis', 'padel', 'badminton']);
  const blank = newRecord(sport, {
    rules: pick(random, PRESETS[sport]).rules,
    firstServerChoice: pick(random, ['me', 'opp']),
    opponentLabel: pick(random, OPPONENTS),
    workoutOn: false,
    hintsOn: true,
  });

  const myChance = between(46, 57) / 100;
  const winners = Array.from({length: 600}, (): Side =>
    random() < myChance ? 'me' : 'opp',
  );
  const {rallies} = replay(asPlayed(blank)[0], winners);
  const ranOutOfTime = random() < 0.07;

  let clock = startMs;
  const points = winners
    .slice(0, ranOutOfTime ? Math.ceil(rallies * 0.7) : rallies)
    .map((winner, seq) => {
      clock += between(12_000, 45_000);
      return pointOf(
        blank.match.id,
        seq,
        winner,
        new Date(clock).toISOString(),
      );
    });

  const {record, position} = scored(
    withMatch({...blank, points}, {startedAt: new Date(startMs).toISOString()}),
  );
  const ended = withMatch(record, {
    state: position.winner ? 'finished' : 'abandoned',
    endedAt: new Date(clock).toISOString(),
  });
  if (random() < 0.4) return ended;

  const {durationSec} = ended.match;
  const figures = {
    avgHr: between(118, 150),
    maxHr: between(158, 186),
    activeKcal: Math.round(durationSec / 8),
    totalKcal: null,
  };
  return withFigures(ended, figures, durationSec);
}

/** Made-up matches over all sports, spread over the last `days` days. */
export function sampleMatches({count = 48, days = 200, seed = 1} = {}) {
  const random = seededRandom(seed);
  return Array.from({length: count}, (_, index) =>
    sampleMatch(
      random,
      Date.now() - (0.2 + ((index + random()) / count) * days) * DAY_MS,
    ),
  );
}

/** Saves matches into a device's storage. The device's app must be closed meanwhile. */
export async function addToHistory(
  storage: KeyValueStore,
  records: MatchRecord[],
) {
  const app = await openTapside({storage, haptics: {play() {}}});
  records.forEach(app.history.getState().save);
  await app.saved();
  app.close();
}
