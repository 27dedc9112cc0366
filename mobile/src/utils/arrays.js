/** Returns `items` without `item` when it is present, else with `item` appended. */
export const toggleItem = (items, item) =>
  items.includes(item) ? items.filter(existingItem => existingItem !== item) : [...items, item];
