import thumbsUp from '@iconify-icons/fluent-emoji-flat/thumbs-up-light';
import play from '@iconify-icons/fluent/play-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardThumbnail } from '@/components/CardThumbnail';
import { Button, Card, ListRow, Tile } from '@/design-system';
import type { ReviewEntry } from '@/domain/progress/reviewList';
import { useStartReview } from '@/hooks/useStartReview';

import { EmptyCard } from './EmptyCard';

const MAX_CARD_COUNT = 5;

/** `entries` is ordered by lapses, most first. */
export function LapsedCards({ entries }: { entries: ReviewEntry[] }): ReactNode {
  const { t } = useTranslation();
  const startReview = useStartReview();
  const shownEntries = entries.slice(0, MAX_CARD_COUNT);
  if (entries.length === 0)
    return <EmptyCard image={thumbsUp} message={t('me.report.lapsed.empty')} />;
  return (
    <>
      <Card isFlush>
        {shownEntries.map((entry) => (
          <ListRow
            key={`${entry.item.deck.id}/${entry.card.id}`}
            title={entry.card.text}
            subtitle={t('me.report.lapsed.count', { count: entry.item.lapses })}
            leading={
              <Tile>
                <CardThumbnail {...entry.card} />
              </Tile>
            }
            maxTitleLineCount={2}
            onPress={() => startReview([entry])}
          />
        ))}
      </Card>
      <Button
        label={t('me.report.lapsed.practise')}
        icon={play}
        onPress={() => startReview(shownEntries)}
      />
    </>
  );
}
