import type * as z from 'zod';
import type {KeyValueStore} from '../services/keyValueStore';
import {
  encodeLayer,
  layerKey,
  readLayer,
  type Layer,
  type ReadFault,
} from './layers';
import {untilItWorks} from './untilItWorks';
import type {Writable, WriteQueue} from './writeQueue';

export interface Disk {
  store: KeyValueStore;
  queue: WriteQueue;
  keysAtLaunch(): Promise<Set<string>>;
  onFault(fault: ReadFault, key: string): void;
}

export interface RecordType<Value> {
  schema: z.ZodType<Record<string, Value>>;
  /** Decides between two layers' records for one id. Without it the upper layer's wins. */
  outranks?(lower: Value, upper: Value): boolean;
}

/**
 * One JSON document of records by id. Memory is the truth and can be changed before the stored text
 * is read. An unreadable layer keeps its bytes: later writes go to a new layer above it.
 */
export function createDocument<Value>(
  disk: Disk,
  name: string,
  {schema, outranks}: RecordType<Value>,
) {
  const records = new Map<string, Value>();
  const changedBeforeLoad = new Set<string>();
  const layers: Pick<Layer<Value>, 'key' | 'fault'>[] = [];
  let loaded = false;
  let erased = false;
  let dropsUnreadable = false;

  /** A layer that merely failed to read may yet yield tombstones, so it goes only with its records. */
  const isDropped = ({fault}: Pick<Layer<Value>, 'fault'>) =>
    dropsUnreadable && (erased || fault !== 'failed');

  const load = untilItWorks(async () => {
    const keys = await disk.keysAtLaunch();
    while (keys.has(layerKey(name, layers.length))) {
      const {records: stored, ...layer} = await readLayer(
        disk.store,
        layerKey(name, layers.length),
        schema,
      );
      layers.push(layer);
      if (erased) continue;
      if (layer.fault && !isDropped(layer))
        disk.onFault(layer.fault, layer.key);
      for (const [id, value] of Object.entries(stored)) {
        const lower = records.get(id);
        const stays =
          changedBeforeLoad.has(id) ||
          (lower !== undefined && outranks?.(lower, value));
        if (!stays) records.set(id, value);
      }
    }
    loaded = true;
    changedBeforeLoad.clear();
  });

  const writable: Writable = {
    load,
    isLoaded: () => loaded,
    encode() {
      layers.filter(isDropped).forEach(layer => (layer.fault = null));
      if (layers.at(-1)?.fault !== null)
        layers.push({key: layerKey(name, layers.length), fault: null});
      // The top layer takes every record, and the readable ones below it are emptied.
      const readable = layers.filter(layer => !layer.fault);
      return Object.fromEntries(
        readable.map(layer => [
          layer.key,
          encodeLayer(layer === layers.at(-1) ? records : []),
        ]),
      );
    },
  };

  function changed(id: string) {
    if (!loaded) changedBeforeLoad.add(id);
    disk.queue.add(writable);
  }

  return {
    load,
    records: records as ReadonlyMap<string, Value>,
    set(id: string, value: Value) {
      records.set(id, value);
      changed(id);
    },
    delete(id: string) {
      if (records.delete(id) || !loaded) changed(id);
    },
    erase() {
      erased = true;
      records.clear();
      disk.queue.add(writable);
    },
    /** For "Delete all data", the one action that may write over unreadable layers. */
    dropUnreadable() {
      dropsUnreadable = true;
      disk.queue.add(writable);
    },
  };
}
