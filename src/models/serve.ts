import * as z from 'zod';
import {sideSchema} from './side';

const courtSchema = z.enum(['right', 'left']);
export type Court = z.infer<typeof courtSchema>;

/** In doubles, `a` serves first for the pair or starts on the right, until a choice says otherwise. */
const partnerSchema = z.enum(['a', 'b']);
export type Partner = z.infer<typeof partnerSchema>;

export const otherCourt = (court: Court): Court =>
  court === 'right' ? 'left' : 'right';

export const otherPartner = (partner: Partner): Partner =>
  partner === 'a' ? 'b' : 'a';

/** How many rallies had been played when the choice was made. */
const after = z.int().nonnegative();

/** A decision on court that the list of rally winners cannot tell. */
export const serveChoiceSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.enum(['box', 'receiverCourt']), after, court: courtSchema}),
  z.object({kind: z.literal('toss'), after, server: sideSchema}),
  z.object({
    kind: z.literal('partner'),
    after,
    side: sideSchema,
    partner: partnerSchema,
  }),
]);
export type ServeChoice = z.infer<typeof serveChoiceSchema>;
