import arrowClockwise from '@iconify-icons/fluent/arrow-clockwise-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Card } from '@/api/generated';
import { Button, EmptyState, useTheme } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';

interface MediaStateProps {
  /** Undefined when there is no card at all. */
  status: Card['mediaStatus'] | undefined;
  onRetry?: () => void;
}

/** Stands in for a practice screen whose audio is not available. */
export function MediaState({ status, onRetry }: MediaStateProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const retryButton = onRetry && (
    <Button label={t('common.retry')} icon={arrowClockwise} onPress={onRetry} />
  );

  if (status === undefined) return <EmptyState pose="puzzled" title={t('practice.media.empty')} />;
  if (!isOnline) {
    return (
      <EmptyState pose="offline" title={t('common.offline')} message={t('common.offlineHelp')}>
        {retryButton}
      </EmptyState>
    );
  }
  if (status === 'pending') {
    return (
      <EmptyState
        pose="listening"
        title={t('practice.media.preparing')}
        message={t('practice.media.preparingHelp')}
      >
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
      </EmptyState>
    );
  }
  const isLocked = status === 'locked';
  return (
    <EmptyState
      pose="puzzled"
      title={t(isLocked ? 'practice.media.locked' : 'practice.media.failed')}
      message={t(isLocked ? 'practice.media.lockedHelp' : 'common.errorHelp')}
    >
      {retryButton}
    </EmptyState>
  );
}
