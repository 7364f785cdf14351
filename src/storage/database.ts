import * as z from 'zod';
import {digestSchema} from '../models/digest';
import {matchSchema} from '../models/match';
import {rulesSchema} from '../models/rules';
import {preferencesSchema} from '../models/settings';
import {isLater, stamped, type Stamp} from '../models/stamp';
import {deviceSchema, unitRefSchema} from '../models/syncUnit';
import {workoutSummarySchema} from '../models/workout';
import type {KeyValueStore} from '../services/keyValueStore';
import type {Disk, RecordType} from './document';
import type {ReadFault} from './layers';
import {packedMatchSchema, packedPointsSchema} from './packedMatch';
import {createTable} from './table';
import {untilItWorks} from './untilItWorks';
import {createWriteQueue} from './writeQueue';

interface StorageListener {
  onReadFault(fault: ReadFault): void;
  onWritesFailing(failing: boolean): void;
}

const plain = <Value>(record: z.ZodType<Value>): RecordType<Value> => ({
  schema: z.record(z.string(), record),
});

const synced = <Value>(
  value: z.ZodType<Value>,
): RecordType<{stamp: Stamp; value: Value}> => ({
  ...plain(stamped(value)),
  outranks: (lower, upper) => isLater(lower.stamp, upper.stamp),
});

export type Database = ReturnType<typeof createDatabase>;

/** Everything that a device stores. docs/storage.md describes the format. */
export function createDatabase(
  store: KeyValueStore,
  {onReadFault, onWritesFailing}: StorageListener,
) {
  const queue = createWriteQueue(store, onWritesFailing);
  const unreadableKeys: string[] = [];
  const disk: Disk = {
    store,
    queue,
    keysAtLaunch: untilItWorks(async () => new Set(await store.getAllKeys())),
    onFault(fault, key) {
      unreadableKeys.push(key);
      onReadFault(fault);
    },
  };
  const cache: Disk = {...disk, onFault: () => {}};

  const tables = {
    live: createTable(disk, 'live', plain(packedMatchSchema), 'small'),
    settings: createTable(
      disk,
      'settings',
      synced(preferencesSchema.partial()),
      'small',
    ),
    lastRules: createTable(disk, 'lastRules', synced(rulesSchema), 'small'),
    device: createTable(disk, 'device', plain(deviceSchema), 'small'),

    matches: createTable(disk, 'matches', synced(matchSchema), 'growing'),
    rules: createTable(disk, 'rules', plain(rulesSchema), 'growing'),
    points: createTable(disk, 'points', plain(packedPointsSchema), 'growing'),
    workouts: createTable(
      disk,
      'workouts',
      plain(workoutSummarySchema),
      'growing',
    ),
    labels: createTable(disk, 'labels', synced(z.string()), 'growing'),
    digests: createTable(cache, 'digests', plain(digestSchema), 'growing'),

    tombstones: createTable(disk, 'tombstones', synced(z.null()), 'growing'),
    outbox: createTable(disk, 'outbox', plain(unitRefSchema), 'growing'),
  };
  const dropUnreadable = () =>
    Object.values(tables).forEach(table => table.dropUnreadable());
  return {...tables, queue, unreadableKeys, dropUnreadable};
}
