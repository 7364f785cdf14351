import {v4 as uuid} from 'uuid';
import type {Device} from '../models/syncUnit';
import type {Database} from '../storage/database';

const KEY = 'this';

const stranger = () => ({installId: uuid(), peerId: null, pairingId: uuid()});

export type Identity = ReturnType<typeof createIdentity>;

/** Who this install is and whom it syncs with. The first launch draws the ids. */
export function createIdentity({device: table, unreadableKeys}: Database) {
  const stored = table.get(KEY);
  let device: Device = stored ?? {
    ...stranger(),
    lastSyncedAt: null,
    unreadable: [],
  };
  if (!stored) table.set(KEY, device);

  function update(changes: Partial<Device>) {
    device = {...device, ...changes};
    table.set(KEY, device);
  }

  return {
    get: () => device,
    update,
    /** When data has been lost or has come back, the devices meet as strangers and exchange everything. */
    renewIfDataChanged() {
      const unreadable = [...unreadableKeys].sort();
      if (unreadable.join() !== device.unreadable.join())
        update({...stranger(), unreadable});
    },
  };
}
