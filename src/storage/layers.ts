import * as z from 'zod';
import type {KeyValueStore} from '../services/keyValueStore';

const FORMAT_VERSION = 1;

export type ReadFault = 'failed' | 'damaged' | 'newer';

/** One stored key of a document. A document has more than one only if an earlier one was unreadable. */
export interface Layer<Value> {
  key: string;
  records: Record<string, Value>;
  fault: ReadFault | null;
}

const envelopeSchema = z.object({
  version: z.int().positive(),
  records: z.unknown().optional(),
});

export const layerKey = (name: string, depth: number) =>
  depth === 0 ? name : `${name}~${depth}`;

export const encodeLayer = (records: Iterable<readonly [string, unknown]>) =>
  JSON.stringify({
    version: FORMAT_VERSION,
    records: Object.fromEntries(records),
  });

export async function readLayer<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Record<string, Value>>,
): Promise<Layer<Value>> {
  const unreadable = (fault: ReadFault) => ({key, records: {}, fault});

  const text = await store.getItem(key).catch(() => null);
  if (text === null) return unreadable('failed');
  try {
    const {version, records} = envelopeSchema.parse(JSON.parse(text));
    return version > FORMAT_VERSION
      ? unreadable('newer')
      : {key, records: schema.parse(records), fault: null};
  } catch {
    return unreadable('damaged');
  }
}
