import { useQueryClient } from '@tanstack/react-query';

import type { ReceiptResponse } from '@/api/generated';
import { subscriptionQuery, verifyReceipt } from '@/api/subscription';
import { usePendingReceipts } from '@/stores/purchases';

function setReceiptPending(receipt: string, isPending: boolean): void {
  usePendingReceipts.setState(({ receipts }) => {
    const otherReceipts = receipts.filter((pendingReceipt) => pendingReceipt !== receipt);
    return { receipts: isPending ? [...otherReceipts, receipt] : otherReceipts };
  });
}

/**
 * Returns a function that has the server verify a receipt, then refreshes the subscription. The
 * receipt stays on the device until the server has decided, so a failed delivery is repeated.
 */
export function useReceiptDelivery(): (receipt: string) => Promise<ReceiptResponse> {
  const queryClient = useQueryClient();
  return async (receipt) => {
    setReceiptPending(receipt, true);
    const result = await verifyReceipt(receipt);
    if (result.status !== 'pending') {
      await queryClient.cancelQueries(subscriptionQuery);
      await queryClient.fetchQuery({ ...subscriptionQuery, staleTime: 0 });
      setReceiptPending(receipt, false);
    }
    return result;
  };
}
