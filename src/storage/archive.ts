import {defaultRules} from '../constants/presets';
import {digestOf} from '../engine';
import type {HistoryEntry} from '../models/digest';
import type {Match, MatchRecord} from '../models/match';
import type {Stamp} from '../models/stamp';
import type {Database} from './database';
import {packedWinners, unpackMatch, type PackedMatch} from './packedMatch';

function digestPacked(packed: PackedMatch) {
  const {match, rules, points} = packed;
  return digestOf(
    {...match, rules, choices: points.choices},
    packedWinners(packed),
  );
}

/** Stands in while a match's points are unreadable, so that its result is still listed. */
const blankDigest = (match: Match) =>
  digestOf({...match, rules: defaultRules(match.sport)}, []);

export type Archive = ReturnType<typeof createArchive>;

/** Saved matches, each spread over the tables of its record types. */
export function createArchive(db: Database) {
  const matchTables = [
    db.matches,
    db.rules,
    db.points,
    db.workouts,
    db.labels,
    db.digests,
  ];

  function relabelled(match: Match): Match {
    const label = db.labels.get(match.id);
    return label ? {...match, opponentLabel: label.value} : match;
  }

  /** Null if the match is gone or a part of it is unreadable. */
  async function readPacked(id: string) {
    await Promise.all(
      [db.matches, db.rules, db.points, db.workouts, db.labels].map(table =>
        table.read(id),
      ),
    );
    const [stored, rules, points] = [
      db.matches.get(id),
      db.rules.get(id),
      db.points.get(id),
    ];
    if (!stored || !rules || !points) return null;
    const value: PackedMatch = {
      match: stored.value,
      rules,
      points,
      workout: db.workouts.get(id) ?? null,
    };
    return {stamp: stored.stamp, value};
  }

  const remove = (id: string) => matchTables.forEach(table => table.delete(id));

  return {
    remove,
    erase: () => matchTables.forEach(table => table.erase()),

    /** Reads what lists need. Points stay on disk unless a digest has to be made again. */
    async load() {
      await Promise.all(
        [db.matches, db.labels, db.digests, db.tombstones].map(table =>
          table.load(),
        ),
      );
      for (const id of db.matches.ids()) {
        // A match outlives its tombstone only in a layer that was unreadable when it was deleted.
        if (db.tombstones.get(id)) remove(id);
        else if (!db.digests.get(id)) {
          const packed = await readPacked(id);
          if (packed) db.digests.set(id, digestPacked(packed.value));
        }
      }
    },

    ids: db.matches.ids,

    entry(id: string): HistoryEntry | undefined {
      const match = db.matches.get(id)?.value;
      return (
        match && {
          match: relabelled(match),
          digest: db.digests.get(id) ?? blankDigest(match),
        }
      );
    },

    async read(id: string): Promise<MatchRecord | null> {
      const packed = await readPacked(id);
      return (
        packed &&
        unpackMatch({...packed.value, match: relabelled(packed.value.match)})
      );
    },

    /** For the peer, which must not get a match without its unreadable workout. */
    async readWhole(id: string) {
      const packed = await readPacked(id);
      return packed?.value.match.workoutId && !packed.value.workout
        ? null
        : packed;
    },

    put(packed: PackedMatch, stamp: Stamp) {
      const {match, rules, points, workout} = packed;
      db.digests.set(match.id, digestPacked(packed));
      db.matches.set(match.id, {stamp, value: match});
      db.rules.set(match.id, rules);
      db.points.set(match.id, points);
      if (workout) db.workouts.set(match.id, workout);
    },
  };
}
