import arrowClockwise from '@iconify-icons/fluent/arrow-clockwise-24-filled';
import checkmarkCircle from '@iconify-icons/fluent/checkmark-circle-24-filled';
import info from '@iconify-icons/fluent/info-24-filled';
import warning from '@iconify-icons/fluent/warning-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner, Button, EmptyState, useTheme } from '@/design-system';

import type { PurchaseNotice, PurchaseState } from './useBilling';

export function PurchaseNoticeBanner({ notice }: { notice: PurchaseNotice }): ReactNode {
  const { t } = useTranslation();
  const message = notice === 'offline' ? t('common.offline') : t(`subscription.notices.${notice}`);
  switch (notice) {
    case 'confirmed':
      return <Banner icon={checkmarkCircle} tint="green" message={message} />;
    case 'cancelled':
    case 'nothingToRestore':
      return <Banner icon={info} tint="blue" message={message} />;
    default:
      return <Banner icon={warning} tint="coral" message={message} />;
  }
}

/** Fills the page from the start of a purchase until the server has confirmed it. */
export function PurchaseProgress({
  state,
}: {
  state: Exclude<PurchaseState, { step: 'idle' }>;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (state.step === 'unconfirmed') {
    return (
      <EmptyState
        pose={state.isOffline ? 'offline' : 'puzzled'}
        title={t(state.isOffline ? 'common.offline' : 'subscription.unconfirmed.title')}
        message={t('subscription.unconfirmed.message')}
      >
        <Button label={t('common.retry')} icon={arrowClockwise} onPress={state.retry} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      pose="listening"
      title={t(`subscription.${state.step}.title`)}
      message={t(`subscription.${state.step}.message`)}
    >
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
    </EmptyState>
  );
}
