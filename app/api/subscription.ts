import { queryOptions, useQuery } from '@tanstack/react-query';

import { waitForDuration } from '@/domain/delay';

import { getReceipt, getSubscription, submitReceipt, type ReceiptResponse } from './generated';

const RECEIPT_POLL_INTERVAL_MS = 600;
const RECEIPT_TIMEOUT_MS = 20_000;

export const subscriptionQuery = queryOptions({
  queryKey: ['subscription'],
  queryFn: async () => (await getSubscription()).data,
});

export function useSubscription() {
  return useQuery(subscriptionQuery);
}

/** Submits a store receipt and waits for the worker. The status is `pending` after a timeout. */
export async function verifyReceipt(receipt: string): Promise<ReceiptResponse> {
  const deadline = Date.now() + RECEIPT_TIMEOUT_MS;
  let { data: result } = await submitReceipt({ body: { receipt } });
  while (result.status === 'pending' && Date.now() < deadline) {
    await waitForDuration(RECEIPT_POLL_INTERVAL_MS);
    result = (await getReceipt({ path: { receiptId: result.id } })).data;
  }
  return result;
}
