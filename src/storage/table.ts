import {createDocument, type Disk, type RecordType} from './document';

const HEX_DIGITS = [...'123456789abcdef'];

/**
 * The records of one type. One that grows with history is split into 16 documents by the first hex
 * digit of the id, which keeps each far below Android's 2 MB limit for a row.
 */
export function createTable<Value>(
  disk: Disk,
  name: string,
  type: RecordType<Value>,
  size: 'small' | 'growing',
) {
  const first = createDocument(
    disk,
    size === 'small' ? name : `${name}/0`,
    type,
  );
  const others = new Map(
    (size === 'small' ? [] : HEX_DIGITS).map(digit => [
      digit,
      createDocument(disk, `${name}/${digit}`, type),
    ]),
  );
  const parts = [first, ...others.values()];
  const partOf = (id: string) => others.get(id.charAt(0)) ?? first;

  return {
    load: () => Promise.all(parts.map(part => part.load())),
    /** From memory: complete only after `load`. */
    get: (id: string) => partOf(id).records.get(id),
    /** Loads no more than the part that holds this id. */
    async read(id: string) {
      await partOf(id).load();
      return partOf(id).records.get(id);
    },
    ids: () => parts.flatMap(part => [...part.records.keys()]),
    *values() {
      for (const part of parts) yield* part.records.values();
    },
    count: () => parts.reduce((sum, part) => sum + part.records.size, 0),
    set: (id: string, value: Value) => partOf(id).set(id, value),
    delete: (id: string) => partOf(id).delete(id),
    erase: () => parts.forEach(part => part.erase()),
    dropUnreadable: () => parts.forEach(part => part.dropUnreadable()),
  };
}
