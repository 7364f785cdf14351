import * as z from 'zod';

/** Names one thing that syncs as a whole. The id is a match's, a settings field or a sport. */
export const unitRefSchema = z.object({
  kind: z.enum(['match', 'label', 'deletion', 'setting', 'lastRules']),
  id: z.string(),
});
export type UnitRef = z.infer<typeof unitRefSchema>;

/** A unit's version: when it was edited, and by which install. */
export const stampSchema = z.object({
  updatedAt: z.int().nonnegative(),
  updatedBy: z.string(),
});
export type Stamp = z.infer<typeof stampSchema>;

export const stamped = <Value extends z.ZodType>(value: Value) =>
  z.object({stamp: stampSchema, value});

export const deviceSchema = z.object({
  installId: z.string(),
  peerId: z.string().nullable(),
  /** Drawn anew with each peer. An acknowledgement counts only if it repeats the current one. */
  pairingId: z.string(),
  lastSyncedAt: z.iso.datetime().nullable(),
});
export type Device = z.infer<typeof deviceSchema>;
