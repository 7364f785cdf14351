import {isLater, stampAfter, type Stamp} from '../models/stamp';
import {unitRefSchema, type UnitRef} from '../models/syncUnit';
import type {Archive} from '../storage/archive';
import type {Database} from '../storage/database';
import type {Identity} from './identity';
import {createOutbox} from './outbox';
import type {Edit, Unit} from './units';

type ChangeListener = (changed: Unit[], origin: 'here' | 'peer') => void;

export type Replica = ReturnType<typeof createReplica>;

/** This device's copy of all that syncs. Edits made here and units from the peer pass the same merge. */
export function createReplica(
  db: Database,
  archive: Archive,
  identity: Identity,
) {
  const tables = {
    match: db.matches,
    label: db.labels,
    deletion: db.tombstones,
    setting: db.settings,
    lastRules: db.lastRules,
  };
  const outbox = createOutbox(db.outbox);
  const listeners = new Set<ChangeListener>();

  const stampOf = ({kind, id}: UnitRef) => tables[kind].get(id)?.stamp;

  function store({kind, id, stamp, value}: Unit) {
    switch (kind) {
      case 'match':
        return archive.put(value, stamp);
      case 'label':
        return db.labels.set(id, {stamp, value});
      case 'setting':
        return db.settings.set(id, {stamp, value});
      case 'lastRules':
        return db.lastRules.set(id, {stamp, value});
      case 'deletion':
        db.tombstones.set(id, {stamp, value});
        archive.remove(id);
        outbox.remove({kind: 'match', id});
        outbox.remove({kind: 'label', id});
    }
  }

  /** The later version wins, except over a deletion: nothing revives a match. */
  function merge(unit: Unit) {
    const wins =
      isLater(unit.stamp, stampOf(unit)) &&
      (unit.kind === 'deletion' || !db.tombstones.get(unit.id));
    if (wins) store(unit);
    return wins;
  }

  function announce(changed: Unit[], origin: 'here' | 'peer') {
    if (changed.length > 0)
      listeners.forEach(listener => listener(changed, origin));
  }

  return {
    outbox,

    edit(edits: Edit[]) {
      const {installId} = identity.get();
      const changed = edits
        .map(edit => ({...edit, stamp: stampAfter(stampOf(edit), installId)}))
        .filter(merge);
      changed.forEach(outbox.add);
      announce(changed, 'here');
    },

    /** Returns how many of these were matches new to this device. */
    receive(units: Unit[]) {
      const known = new Set(units.filter(stampOf));
      const changed = units.filter(merge);
      announce(changed, 'peer');
      return changed.filter(unit => unit.kind === 'match' && !known.has(unit))
        .length;
    },

    /** Clears an outbox entry unless the unit was edited after this version. Says whether it did. */
    acknowledge(ref: UnitRef, stamp: Stamp) {
      const current = stampOf(ref);
      const clears = outbox.has(ref) && !(current && isLater(current, stamp));
      if (clears) outbox.remove(ref);
      return clears;
    },

    /** A unit as it goes on the wire, or null while it is unreadable. */
    async read(ref: UnitRef) {
      const record =
        ref.kind === 'match'
          ? await archive.readWhole(ref.id)
          : tables[ref.kind].get(ref.id);
      return record ? {...ref, ...record} : null;
    },

    queueEverything() {
      outbox.clear();
      for (const kind of unitRefSchema.shape.kind.options) {
        tables[kind].ids().forEach(id => outbox.add({kind, id}));
      }
    },

    subscribe(listener: ChangeListener) {
      listeners.add(listener);
    },
  };
}
