const MODULUS = 2 ** 31 - 1;

/** Park and Miller's generator: the same seed gives the same numbers, from 0 up to 1. */
export function seededRandom(seed: number) {
  let state = (Math.abs(Math.imul(seed, 0x9e3779b1)) % (MODULUS - 1)) + 1;
  return () => (state = (state * 48271) % MODULUS) / MODULUS;
}

export function pick<const Item>(
  random: () => number,
  items: readonly [Item, ...Item[]],
) {
  return items[Math.floor(random() * items.length)] ?? items[0];
}
