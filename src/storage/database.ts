import * as z from 'zod';
import {digestSchema} from '../models/digest';
import {matchSchema} from '../models/match';
import {rulesSchema} from '../models/rules';
import {preferencesSchema} from '../models/settings';
import {deviceSchema, stamped, unitRefSchema} from '../models/syncUnit';
import {workoutSummarySchema} from '../models/workout';
import type {KeyValueStore} from '../services/keyValueStore';
import type {Disk} from './document';
import type {ReadFault} from './layers';
import {packedMatchSchema, packedPointsSchema} from './packedMatch';
import {createTable} from './table';
import {untilItWorks} from './untilItWorks';
import {createWriteQueue} from './writeQueue';

interface StorageListener {
  onReadFault(fault: ReadFault): void;
  onWritesFailing(failing: boolean): void;
}

export type Database = ReturnType<typeof createDatabase>;

/** Everything that a device stores. docs/storage.md describes the format. */
export function createDatabase(
  store: KeyValueStore,
  {onReadFault, onWritesFailing}: StorageListener,
) {
  const queue = createWriteQueue(store, onWritesFailing);
  const disk: Disk = {
    store,
    queue,
    keysAtLaunch: untilItWorks(async () => new Set(await store.getAllKeys())),
    onFault: onReadFault,
  };
  const cache: Disk = {...disk, onFault: () => {}};

  const tables = {
    live: createTable(disk, 'live', packedMatchSchema, 'small'),
    settings: createTable(
      disk,
      'settings',
      stamped(preferencesSchema.partial()),
      'small',
    ),
    lastRules: createTable(disk, 'lastRules', stamped(rulesSchema), 'small'),
    device: createTable(disk, 'device', deviceSchema, 'small'),

    matches: createTable(disk, 'matches', stamped(matchSchema), 'growing'),
    rules: createTable(disk, 'rules', rulesSchema, 'growing'),
    points: createTable(disk, 'points', packedPointsSchema, 'growing'),
    workouts: createTable(disk, 'workouts', workoutSummarySchema, 'growing'),
    labels: createTable(disk, 'labels', stamped(z.string()), 'growing'),
    digests: createTable(cache, 'digests', digestSchema, 'growing'),

    tombstones: createTable(disk, 'tombstones', stamped(z.null()), 'growing'),
    outbox: createTable(disk, 'outbox', unitRefSchema, 'growing'),
  };
  const dropUnreadable = () =>
    Object.values(tables).forEach(table => table.dropUnreadable());
  return {...tables, queue, dropUnreadable};
}
