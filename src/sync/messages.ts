import * as z from 'zod';
import {stampSchema} from '../models/stamp';
import {unitRefSchema} from '../models/syncUnit';

const PROTOCOL_VERSION = 1;
export const FRAME_LIMIT = 48_000;

/** Enough of a unit to name it in a refusal. Each is checked on its own, so one bad unit costs no other. */
const namedSchema = z.looseObject({kind: z.string(), id: z.string()});

const header = {from: z.uuid(), pairingId: z.string()};

const messageSchema = z.discriminatedUnion('type', [
  z.object({
    ...header,
    type: z.literal('units'),
    units: z.array(namedSchema),
    more: z.boolean(),
  }),
  z.object({
    ...header,
    type: z.literal('ack'),
    saved: z.array(unitRefSchema.extend({stamp: stampSchema})),
    refused: z.array(namedSchema),
  }),
]);
export type Message = z.infer<typeof messageSchema>;
export type UnitsMessage = Extract<Message, {type: 'units'}>;
export type AckMessage = Extract<Message, {type: 'ack'}>;

const versionSchema = z.object({protocol: z.int().positive()});

export const byteLength = (text: string) =>
  new TextEncoder().encode(text).length;

export const encodeMessage = (message: Message) =>
  JSON.stringify({protocol: PROTOCOL_VERSION, ...message});

export function decodeMessage(text: string): Message | 'newer' | 'malformed' {
  if (byteLength(text) > FRAME_LIMIT) return 'malformed';
  try {
    const json: unknown = JSON.parse(text);
    return versionSchema.parse(json).protocol > PROTOCOL_VERSION
      ? 'newer'
      : messageSchema.parse(json);
  } catch {
    return 'malformed';
  }
}
