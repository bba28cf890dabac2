import bookOpen from '@iconify-icons/fluent/book-open-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/QueryState';
import { StageCelebration } from '@/components/StageCelebration';
import { Button, EmptyState, ListSkeleton, Page, Skeleton } from '@/design-system';
import { useReviewSchedule } from '@/hooks/useProgress';
import { useProgressRestore } from '@/hooks/useProgressSync';

import { ReviewList } from './ReviewList';

function EmptyReview(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isRestored, error, retry } = useProgressRestore();

  if (isRestored) {
    return (
      <EmptyState
        pose="listening"
        title={t('review.emptyTitle')}
        message={t('review.emptyMessage')}
      >
        <Button
          label={t('review.goToPreview')}
          icon={bookOpen}
          onPress={() => navigation.navigate('Tabs', { screen: 'Preview' })}
        />
      </EmptyState>
    );
  }
  if (error) return <ErrorState error={error} onRetry={() => void retry()} />;
  return (
    <>
      <Skeleton height={188} />
      <ListSkeleton />
    </>
  );
}

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { entries, days } = useReviewSchedule();

  if (entries.length === 0) {
    return (
      <Page title={t('review.title')}>
        <EmptyReview />
      </Page>
    );
  }
  return (
    <Page isScrollable={false}>
      <ReviewList entries={entries} days={days} />
      <StageCelebration />
    </Page>
  );
}
