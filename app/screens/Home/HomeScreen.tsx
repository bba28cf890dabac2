import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChildren } from '@/api/children';
import { getErrorStatus } from '@/api/errors';
import { useTextbookContents } from '@/api/library';
import { ErrorState } from '@/components/QueryState';
import { StageCelebration } from '@/components/StageCelebration';
import { Card, Page, sizes, Skeleton, spacing } from '@/design-system';
import { useActiveChild } from '@/hooks/useActiveChild';
import { useProgressRestore } from '@/hooks/useProgressSync';
import { useProgressStore } from '@/stores/progress/store';

import { TodayStoryTile } from '../Stories/TodayStoryTile';
import { Greeting } from './Greeting';
import { NextStep } from './NextStep';
import { ReviewTile } from './ReviewTile';
import { TextbookCard } from './TextbookCard';

function HeroSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Card isFlush>
        <Skeleton height={160} radius={0} />
        <View style={styles.skeletonBody}>
          <Skeleton width="40%" height={14} />
          <Skeleton width="65%" height={24} />
          <Skeleton height={8} />
          <Skeleton height={sizes.button} radius={sizes.button} />
        </View>
      </Card>
    </View>
  );
}

function HeroError({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  return (
    <Card style={styles.error}>
      <ErrorState error={error} onRetry={() => void onRetry()} />
    </Card>
  );
}

export function HomeScreen(): ReactNode {
  const children = useChildren();
  const child = useActiveChild();
  const contents = useTextbookContents(child?.textbookId ?? null);
  const restore = useProgressRestore();
  const hasProgress = useProgressStore(({ progress }) => Object.keys(progress.decks).length > 0);
  const isTextbookRetired = getErrorStatus(contents.error) === 404;

  function renderHero(): ReactNode {
    if (child?.textbookId === null || isTextbookRetired) return <NextStep />;
    const { error, refetch } = child ? contents : children;
    if (!contents.data)
      return error ? <HeroError error={error} onRetry={refetch} /> : <HeroSkeleton />;
    // On a new phone the next lesson is unknown until the first pull.
    const isRestoring = !hasProgress && !restore.isRestored && !restore.error;
    return isRestoring ? <HeroSkeleton /> : <NextStep {...contents.data} />;
  }

  return (
    <Page>
      <Greeting name={child?.nickname} />
      {renderHero()}
      <View style={styles.tiles}>
        <ReviewTile />
        <TodayStoryTile />
      </View>
      {contents.data && !isTextbookRetired && <TextbookCard {...contents.data} />}
      <StageCelebration />
    </Page>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
  error: { paddingVertical: 0, paddingHorizontal: spacing.sm },
  skeletonBody: { gap: spacing.lg, padding: spacing.lg },
});
