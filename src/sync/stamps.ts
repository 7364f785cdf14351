import type {Stamp} from '../models/syncUnit';

/** An edit always outranks the version that it was made on, even on a clock that runs behind. */
export const stampAfter = (
  previous: Stamp | undefined,
  installId: string,
): Stamp => ({
  updatedAt: Math.max(Date.now(), (previous?.updatedAt ?? 0) + 1),
  updatedBy: installId,
});

export function isLater(stamp: Stamp, than: Stamp | undefined) {
  if (!than) return true;
  return stamp.updatedAt === than.updatedAt
    ? stamp.updatedBy > than.updatedBy
    : stamp.updatedAt > than.updatedAt;
}
