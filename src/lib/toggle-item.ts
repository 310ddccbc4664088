/** Returns `items` without `item` if it is present, and with `item` appended otherwise. */
export const toggleItem = <Item>(items: readonly Item[], item: Item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
