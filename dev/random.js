import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";

/** Returns a generator whose sequence depends only on `seed`. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  const nextInteger = (minimum, maximum) =>
    unsafeUniformIntDistribution(minimum, maximum, generator);
  const nextHex = (digitCount) =>
    nextInteger(0, 16 ** digitCount - 1)
      .toString(16)
      .padStart(digitCount, "0");
  return {
    nextInteger,
    nextItem: (items) => items[nextInteger(0, items.length - 1)],
    nextChance: (percent) => nextInteger(1, 100) <= percent,
    nextId: () => [8, 4, 4, 4, 12].map(nextHex).join("-"),
  };
}
