import { createHash } from 'node:crypto';

/** Random choices fixed by a name. Each step has its own dice, so what one step meets cannot shift the next one's. */
export function diceFor(...name: (string | number)[]) {
  let rolls = 0;
  const below = (limit: number) =>
    createHash('sha256')
      .update([...name, rolls++].join())
      .digest()
      .readUInt32BE() % Math.max(1, limit);
  return {
    between: (least: number, most: number) => least + below(most - least + 1),
    chance: (percent: number) => below(100) < percent,
    pick: <Item>(items: readonly Item[]): Item => items[below(items.length)],
    weighted: (weights: Record<string, number>) => {
      const names = Object.entries(weights).flatMap(([choice, weight]) => Array(weight).fill(choice));
      return names[below(names.length)];
    },
  };
}
