import * as z from 'zod';

/** A unit's version: when it was edited, and by which install. */
export const stampSchema = z.object({
  updatedAt: z.int().nonnegative(),
  updatedBy: z.string(),
});
export type Stamp = z.infer<typeof stampSchema>;

export const stamped = <Value extends z.ZodType>(value: Value) =>
  z.object({stamp: stampSchema, value});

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
