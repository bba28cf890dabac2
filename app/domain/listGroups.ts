export interface ListGroup<Item> {
  key: string;
  title: string;
  items: Item[];
}

export type ListGroupRow<Item> =
  | { type: 'title'; group: ListGroup<Item> }
  | { type: 'item'; group: ListGroup<Item>; item: Item; index: number };

/** Flattens `groups` into the rows of a virtualized list. Empty groups are omitted. */
export function flattenGroups<Item>(groups: ListGroup<Item>[]): ListGroupRow<Item>[] {
  const rows: ListGroupRow<Item>[] = [];
  for (const group of groups) {
    if (group.items.length > 0) rows.push({ type: 'title', group });
    group.items.forEach((item, index) => rows.push({ type: 'item', group, item, index }));
  }
  return rows;
}
