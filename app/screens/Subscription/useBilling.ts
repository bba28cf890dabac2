import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { isOfflineError } from '@/api/errors';
import type { RejectionReason } from '@/api/generated';
import { subscriptionQuery } from '@/api/subscription';
import { grantsAccess } from '@/domain/subscription';
import { useReceiptDelivery } from '@/hooks/useReceiptDelivery';
import { useServices } from '@/services';
import { BillingError, type StoreSubscription } from '@/services/account/billing';

export type PurchaseNotice =
  | BillingError['reason']
  | RejectionReason
  | 'offline'
  | 'nothingToRestore'
  | 'expired'
  | 'confirmed';

export type PurchaseState =
  | { step: 'idle'; notice?: PurchaseNotice }
  | { step: 'waitingForStore' | 'confirming' }
  /** The store has completed the purchase, and the server has not yet confirmed it. */
  | { step: 'unconfirmed'; isOffline: boolean; retry: () => void };

export function useProducts() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['billingProducts'],
    queryFn: () => billing.getProducts(),
    // A price is shown only as the store states it now.
    persister: undefined,
  });
}

function getFailureNotice(error: Error): PurchaseNotice {
  if (error instanceof BillingError) return error.reason;
  return isOfflineError(error) ? 'offline' : 'failed';
}

/** Runs a purchase or a restore at the store, then has the server confirm its receipt. */
export function usePurchaseFlow() {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const deliverReceipt = useReceiptDelivery();

  const confirmation = useMutation({ mutationFn: deliverReceipt });
  const storeRequest = useMutation({
    mutationFn: async (sendRequest: () => Promise<StoreSubscription>) => {
      confirmation.reset();
      // Nobody is charged while the server that grants access is unreachable.
      await queryClient.fetchQuery({ ...subscriptionQuery, staleTime: 0 });
      const { receipt } = await sendRequest();
      if (receipt !== null) confirmation.mutate(receipt);
      return receipt;
    },
  });

  function getState(): PurchaseState {
    if (storeRequest.isIdle) return { step: 'idle' };
    if (storeRequest.isPending) return { step: 'waitingForStore' };
    if (storeRequest.isError) return { step: 'idle', notice: getFailureNotice(storeRequest.error) };
    const receipt = storeRequest.data;
    if (receipt === null) return { step: 'idle', notice: 'nothingToRestore' };

    if (confirmation.isIdle || confirmation.isPending) return { step: 'confirming' };
    if (confirmation.isError || confirmation.data.status === 'pending') {
      const isOffline = isOfflineError(confirmation.error);
      return { step: 'unconfirmed', isOffline, retry: () => confirmation.mutate(receipt) };
    }
    const hasAccess = grantsAccess(queryClient.getQueryData(subscriptionQuery.queryKey));
    const verifiedNotice = hasAccess ? 'confirmed' : 'expired';
    return { step: 'idle', notice: confirmation.data.rejectionReason ?? verifiedNotice };
  }

  const state = getState();
  function startRequest(sendRequest: () => Promise<StoreSubscription>): void {
    if (state.step === 'idle') storeRequest.mutate(sendRequest);
  }

  return {
    state,
    purchase: (productId: string) => startRequest(() => billing.purchase(productId)),
    restore: () => startRequest(() => billing.restore()),
  };
}
