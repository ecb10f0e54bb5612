import type { Translate } from "../../i18n/catalog";

const MAX_LISTED_ITEMS = 3;

/** "a, b, c and 4 more". */
export function formatShortList<Item>(
  items: readonly Item[],
  formatItem: (item: Item) => string,
  translate: Translate,
): string {
  const listedItems = items
    .slice(0, MAX_LISTED_ITEMS)
    .map(formatItem)
    .join(translate("configure.list.separator"));

  return items.length > MAX_LISTED_ITEMS
    ? translate("configure.list.withMore", {
        items: listedItems,
        count: items.length - MAX_LISTED_ITEMS,
      })
    : listedItems;
}
