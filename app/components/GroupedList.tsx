import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, spacing, Text, useBottomPadding } from '@/design-system';
import { flattenGroups, type ListGroup, type ListGroupRow } from '@/domain/listGroups';

interface GroupedListProps<Item> {
  groups: ListGroup<Item>[];
  header: ReactElement;
  getItemKey: (item: Item) => string;
  renderItem: (item: Item, index: number, group: ListGroup<Item>) => ReactNode;
}

/** A virtualized list that draws each group as a titled card. It fills a non-scrolling `Page`. */
export function GroupedList<Item>({
  groups,
  header,
  getItemKey,
  renderItem,
}: GroupedListProps<Item>): ReactNode {
  const paddingBottom = useBottomPadding();
  const rows = useMemo(() => flattenGroups(groups), [groups]);

  function renderRow({ item: row }: { item: ListGroupRow<Item> }): ReactElement {
    if (row.type === 'title') {
      return (
        <Text variant="overline" color="textSecondary" role="heading" style={styles.title}>
          {row.group.title}
        </Text>
      );
    }
    const isLast = row.index === row.group.items.length - 1;
    return (
      <Card isFlush style={[row.index > 0 && styles.squareTop, !isLast && styles.squareBottom]}>
        {renderItem(row.item, row.index, row.group)}
      </Card>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (row.type === 'title' ? row.group.key : getItemKey(row.item))}
      getItemType={(row) => row.type}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: spacing.lg, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  // The row extends under the next one, because a fractional row height would leave a visible gap.
  squareBottom: {
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    paddingBottom: 1,
    marginBottom: -1,
  },
});
