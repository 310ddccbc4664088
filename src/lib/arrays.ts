/** Returns `items` without `item` if it is present, and with `item` appended otherwise. */
export const toggleItem = <Item>(items: readonly Item[], item: Item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

/** Returns the first item for each key, in the order of `items`. */
export const dedupeBy = <Item>(items: readonly Item[], getKey: (item: Item) => string) =>
  items.filter((item, index) => items.findIndex((other) => getKey(other) === getKey(item)) === index);
