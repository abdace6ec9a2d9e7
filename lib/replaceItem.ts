/** Returns a copy of `items` with `newItem` at `index`. */
export function replaceItem<Item>(items: readonly Item[], index: number, newItem: Item): Item[] {
  return items.map((item, itemIndex) => (itemIndex === index ? newItem : item));
}
