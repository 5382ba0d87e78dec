import { hash } from 'node:crypto';

/** The same seed gives the same throws. */
export function createDice(seed) {
  let throws = 0;
  const fraction = () =>
    hash('sha256', `${seed}:${(throws += 1)}`, 'buffer').readUInt32BE() / 2 ** 32;
  const below = (limit) => Math.floor(fraction() * limit);
  return {
    below,
    oneIn: (count) => below(count) === 0,
    pick: (items) => items[below(items.length)],
    shuffle: (items) =>
      items
        .map((item) => ({ item, place: fraction() }))
        .sort((a, b) => a.place - b.place)
        .map(({ item }) => item),
  };
}
