import type {UnitRef} from '../models/syncUnit';
import type {Database} from '../storage/database';

/** The id comes first, so a match's entry lies in the same one of the 16 parts as the match. */
export const outboxKey = ({kind, id}: {kind: string; id: string}) =>
  `${id}/${kind}`;

/** The units that the peer has not acknowledged in their current version. */
export const createOutbox = (table: Database['outbox']) => ({
  load: table.load,
  refs: table.values,
  count: table.count,
  clear: () => table.ids().forEach(table.delete),
  has: (ref: UnitRef) => table.get(outboxKey(ref)) !== undefined,
  add: ({kind, id}: UnitRef) => table.set(outboxKey({kind, id}), {kind, id}),
  remove: (ref: UnitRef) => table.delete(outboxKey(ref)),
});
