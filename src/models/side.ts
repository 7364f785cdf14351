import * as z from 'zod';

export const SIDES = ['me', 'opp'] as const;
export const sideSchema = z.enum(SIDES);
export type Side = z.infer<typeof sideSchema>;
export type BySide<Value> = Record<Side, Value>;

export const otherSide = (side: Side): Side => (side === 'me' ? 'opp' : 'me');

export const bySide = <Value>(
  valueOf: (side: Side) => Value,
): BySide<Value> => ({me: valueOf('me'), opp: valueOf('opp')});

export const bothSides = (count: BySide<number>) => count.me + count.opp;

export const NIL_ALL: Readonly<BySide<number>> = {me: 0, opp: 0};

export const plusOne = (
  {me, opp}: BySide<number>,
  side: Side,
): BySide<number> => (side === 'me' ? {me: me + 1, opp} : {me, opp: opp + 1});

/** `plusOne` in place, for what the replay counts at every rally. */
export function countOne(count: BySide<number>, side: Side) {
  if (side === 'me') count.me++;
  else count.opp++;
}
