import * as z from 'zod';

/** Names one thing that syncs as a whole. The id is a match's, a settings field or a sport. */
export const unitRefSchema = z.object({
  kind: z.enum(['match', 'label', 'deletion', 'setting', 'lastRules']),
  id: z.string(),
});
export type UnitRef = z.infer<typeof unitRefSchema>;

export const deviceSchema = z.object({
  installId: z.string(),
  peerId: z.string().nullable(),
  /** Drawn anew with each peer. An acknowledgement counts only if it repeats the current one. */
  pairingId: z.string(),
  lastSyncedAt: z.iso.datetime().nullable(),
  /** The keys that could not be read when these ids were drawn. */
  unreadable: z.array(z.string()).default([]),
});
export type Device = z.infer<typeof deviceSchema>;
