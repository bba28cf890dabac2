import cloudOff from '@iconify-icons/fluent/cloud-off-24-filled';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardThumbnail } from '@/components/CardThumbnail';
import { GroupedList } from '@/components/GroupedList';
import {
  Badge,
  Banner,
  LargeTitle,
  ListRow,
  SegmentedControl,
  spacing,
  Tile,
} from '@/design-system';
import type { ListGroup } from '@/domain/listGroups';
import { getDeckKey, type DeckOutline } from '@/domain/progress/deck';
import { groupByDeck, type ReviewDay, type ReviewEntry } from '@/domain/progress/reviewList';
import { useDueDayFormatter } from '@/hooks/useDueDayFormatter';
import { useProgressRestore } from '@/hooks/useProgressSync';
import { useStartReview } from '@/hooks/useStartReview';

import { ReviewSummary } from './ReviewSummary';

export function ReviewList({
  entries,
  days,
}: {
  entries: ReviewEntry[];
  days: ReviewDay[];
}): ReactNode {
  const { t } = useTranslation();
  const formatDueDay = useDueDayFormatter();
  const startReview = useStartReview();
  const restore = useProgressRestore();
  const [filter, setFilter] = useState<'due' | 'all'>('due');

  const formatDeckName = ({ lesson, title }: DeckOutline) =>
    `${lesson?.unitLabel ?? t('review.imageSet')} · ${title}`;

  const groups: ListGroup<ReviewEntry>[] =
    filter === 'due'
      ? days.map((day) => ({
          key: `day:${day.daysUntilDue}`,
          title: formatDueDay(day.daysUntilDue),
          items: day.entries,
        }))
      : [...groupByDeck(entries)].map(([outline, items]) => ({
          key: getDeckKey(outline.deck),
          title: formatDeckName(outline),
          items,
        }));

  const header = (
    <View style={styles.header}>
      <LargeTitle title={t('review.title')} />
      {days[0] && <ReviewSummary firstDay={days[0]} />}
      {!restore.isRestored && restore.error && (
        <Banner
          icon={cloudOff}
          message={t('review.restoreFailed')}
          action={{ label: t('common.retry'), onPress: () => void restore.retry() }}
        />
      )}
      <SegmentedControl
        label={t('review.filter')}
        options={[
          { value: 'due', label: t('review.due') },
          { value: 'all', label: t('review.all') },
        ]}
        value={filter}
        onChange={setFilter}
      />
    </View>
  );

  return (
    <GroupedList
      groups={groups}
      header={header}
      getItemKey={({ item }) => `${getDeckKey(item.deck)}/${item.cardId}`}
      renderItem={({ item, card, outline }, index, group) => (
        <ListRow
          title={card.text}
          subtitle={filter === 'due' ? formatDeckName(outline) : null}
          maxTitleLineCount={2}
          leading={
            <Tile>
              <CardThumbnail {...card} />
            </Tile>
          }
          trailing={item.lapses > 0 ? <Badge label={t('review.tricky')} tint="coral" /> : undefined}
          onPress={() => startReview(group.items.slice(index))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg } });
