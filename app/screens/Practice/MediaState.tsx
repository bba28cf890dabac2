import arrowClockwise from '@iconify-icons/fluent/arrow-clockwise-24-filled';
import chevronLeft from '@iconify-icons/fluent/chevron-left-24-filled';
import lockOpen from '@iconify-icons/fluent/lock-open-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Card } from '@/api/generated';
import { Button, EmptyState, useTheme } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSubscriptionGate } from '@/hooks/useSubscriptionGate';

interface MediaStateProps {
  /** Undefined when there is no card to practise. */
  status: Card['mediaStatus'] | undefined;
  onRetry?: () => void;
}

/** The state of a practice screen that has no card, or whose audio is not available. */
export function MediaState({ status, onRetry }: MediaStateProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { openPaywall } = useSubscriptionGate();
  const retryButton = onRetry && (
    <Button label={t('common.retry')} icon={arrowClockwise} onPress={onRetry} />
  );

  if (status === undefined) {
    return (
      <EmptyState
        pose="puzzled"
        title={t('practice.media.empty')}
        message={t('practice.media.emptyHelp')}
      >
        <Button label={t('common.back')} icon={chevronLeft} onPress={navigation.goBack} />
      </EmptyState>
    );
  }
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
  if (status === 'locked') {
    return (
      <EmptyState title={t('practice.media.locked')} message={t('practice.media.lockedHelp')}>
        <Button
          label={t('practice.media.unlock')}
          icon={lockOpen}
          onPress={() => openPaywall(onRetry)}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState pose="puzzled" title={t('practice.media.failed')} message={t('common.errorHelp')}>
      {retryButton}
    </EmptyState>
  );
}
