import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { isOfflineError } from '@/api/errors';
import type { RejectionReason } from '@/api/generated';
import { subscriptionQuery, useSubscription } from '@/api/subscription';
import { grantsAccess } from '@/domain/subscription';
import { useReceiptDelivery } from '@/hooks/useReceiptDelivery';
import { useServices } from '@/services';
import { BillingError } from '@/services/account/billing';
import { usePendingReceipts } from '@/stores/purchases';

const STORE_REQUEST_KEY = ['storeRequest'];
const CONFIRMATION_KEY = ['receiptConfirmation'];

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

type StoreRequest = { type: 'purchase'; productId: string } | { type: 'restore' };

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

/**
 * Runs a purchase or a restore at the store, then has the server confirm its receipt. The state
 * includes a purchase that an earlier screen left unfinished, so that it is not made twice.
 */
export function usePurchaseFlow() {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const deliverReceipt = useReceiptDelivery();
  const hasAccess = grantsAccess(useSubscription().data);
  const pendingReceipt = usePendingReceipts(({ receipts }) => receipts[0]);
  const isWaitingForStore = useIsMutating({ mutationKey: STORE_REQUEST_KEY }) > 0;
  const isConfirming = useIsMutating({ mutationKey: CONFIRMATION_KEY }) > 0;

  const confirmation = useMutation({ mutationKey: CONFIRMATION_KEY, mutationFn: deliverReceipt });
  const storeRequest = useMutation({
    mutationKey: STORE_REQUEST_KEY,
    mutationFn: async (request: StoreRequest): Promise<PurchaseNotice | undefined> => {
      confirmation.reset();
      // Nobody is charged while the server is unreachable, or after a purchase on another phone.
      const subscription = await queryClient.fetchQuery({ ...subscriptionQuery, staleTime: 0 });
      if (request.type === 'purchase' && grantsAccess(subscription)) return 'confirmed';

      const { receipt } = await (request.type === 'purchase'
        ? billing.purchase(request.productId)
        : billing.restore());
      if (receipt === null) return 'nothingToRestore';
      confirmation.mutate(receipt);
      return undefined;
    },
  });

  function getUnconfirmedReceipt(): string | undefined {
    const isUndecided = confirmation.isError || confirmation.data?.status === 'pending';
    if (isUndecided) return confirmation.variables;
    return hasAccess ? undefined : pendingReceipt;
  }

  function getNotice(): PurchaseNotice | undefined {
    if (confirmation.isSuccess) {
      return confirmation.data.rejectionReason ?? (hasAccess ? 'confirmed' : 'expired');
    }
    return storeRequest.isError ? getFailureNotice(storeRequest.error) : storeRequest.data;
  }

  function getState(): PurchaseState {
    if (isWaitingForStore) return { step: 'waitingForStore' };
    if (isConfirming) return { step: 'confirming' };
    const receipt = getUnconfirmedReceipt();
    if (receipt === undefined) return { step: 'idle', notice: getNotice() };
    const isOffline = isOfflineError(confirmation.error);
    return { step: 'unconfirmed', isOffline, retry: () => confirmation.mutate(receipt) };
  }

  const state = getState();
  function startRequest(request: StoreRequest): void {
    if (state.step === 'idle') storeRequest.mutate(request);
  }

  return {
    state,
    purchase: (productId: string) => startRequest({ type: 'purchase', productId }),
    restore: () => startRequest({ type: 'restore' }),
  };
}
