import { sumCents, type Cents } from '../money';

export const sumBy = <Item>(items: readonly Item[], figure: (item: Item) => number): Cents => sumCents(items.map(figure));

/** The items that share a key, in the order in which the keys first appear. */
export function groupsOf<Item>(items: readonly Item[], keyOf: (item: Item) => string | number): [Item, ...Item[]][] {
  const groups = new Map<string | number, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return [...groups.values()];
}
