import arrowClockwise from '@iconify-icons/fluent/arrow-clockwise-24-filled';
import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { subscriptionQuery } from '@/api/subscription';
import { Button, EmptyState, Page, showToast } from '@/design-system';
import { grantsAccess } from '@/domain/subscription';
import { playHaptic } from '@/hooks/haptics';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useParentCheck } from '@/hooks/useParentCheck';
import { useGatedAction } from '@/stores/purchases';

import { PaywallOffer } from './PaywallOffer';
import { PurchaseProgress } from './PurchaseFeedback';
import { useProducts, usePurchaseFlow } from './useBilling';

type PaywallProps = StaticScreenProps<{ hasPassedParentCheck: boolean } | undefined>;

/** Leaves the Paywall, and runs what the user had tapped, once the server grants access. */
function useExitOnAccess(hasAccess: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exitPaywall = useEffectEvent(() => {
    const { action } = useGatedAction.getState();
    playHaptic('success');
    showToast(t('subscription.notices.confirmed'));
    navigation.goBack();
    action?.();
  });
  useEffect(() => {
    if (hasAccess) exitPaywall();
  }, [hasAccess]);
  useEffect(() => () => useGatedAction.setState({ action: null }), []);
}

export function PaywallScreen({ route }: PaywallProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const runAfterParentCheck = useParentCheck({
    scope: 'visit',
    hasPassed: route.params?.hasPassedParentCheck,
  });
  const products = useProducts();
  const { state, purchase, restore } = usePurchaseFlow();
  // The cached answer may be the one that a 403 has just contradicted.
  const subscription = useQuery({ ...subscriptionQuery, refetchOnMount: 'always' });
  const isCurrent = subscription.isFetchedAfterMount && subscription.isSuccess;
  useExitOnAccess(isFocused && isCurrent && grantsAccess(subscription.data));

  if (state.step !== 'idle') {
    return (
      <Page onClose={navigation.goBack}>
        <PurchaseProgress state={state} />
      </Page>
    );
  }

  if (products.data?.length === 0 || products.isLoadingError) {
    return (
      <Page onClose={navigation.goBack}>
        <EmptyState
          pose={isOnline ? 'puzzled' : 'offline'}
          title={t(isOnline ? 'subscription.storeUnavailable.title' : 'common.offline')}
          message={t(isOnline ? 'subscription.storeUnavailable.message' : 'common.offlineHelp')}
        >
          <Button icon={arrowClockwise} label={t('common.retry')} onPress={products.refetch} />
        </EmptyState>
      </Page>
    );
  }

  return (
    <PaywallOffer
      products={products.data}
      isTrialEligible={subscription.data?.isTrialEligible ?? false}
      notice={isOnline ? state.notice : 'offline'}
      onClose={navigation.goBack}
      onPurchase={(productId) => runAfterParentCheck(() => purchase(productId))}
      onRestore={() => runAfterParentCheck(restore)}
      onOpenDocument={(document) =>
        runAfterParentCheck(() => navigation.navigate('Legal', { document }))
      }
    />
  );
}
