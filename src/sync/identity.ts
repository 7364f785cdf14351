import {v4 as uuid} from 'uuid';
import type {Device} from '../models/syncUnit';
import type {Database} from '../storage/database';

const KEY = 'this';

export type Identity = ReturnType<typeof createIdentity>;

/** Who this install is and whom it syncs with. The first launch draws the ids. */
export function createIdentity(table: Database['device']) {
  const stored = table.get(KEY);
  let device: Device = stored ?? {
    installId: uuid(),
    peerId: null,
    pairingId: uuid(),
    lastSyncedAt: null,
  };
  if (!stored) table.set(KEY, device);

  return {
    get: () => device,
    update(changes: Partial<Device>) {
      device = {...device, ...changes};
      table.set(KEY, device);
    },
  };
}
