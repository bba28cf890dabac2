import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useChildren } from '@/api/children';
import { sendQueuedFeedback } from '@/api/feedback';
import { useSubscription } from '@/api/subscription';
import { grantsAccess } from '@/domain/subscription';
import { useServices } from '@/services';
import { usePendingReceipts } from '@/stores/purchases';
import { useReminderStore } from '@/stores/reminder';
import { selectChild, useSessionStore } from '@/stores/session';

import { useIsOnline } from '../useIsOnline';
import { useReceiptDelivery } from '../useReceiptDelivery';

const RETRY_INTERVAL_MS = 60_000;

/** Sends receipts and feedback that could not be sent earlier. What fails again stays queued. */
function useQueuedDelivery(): void {
  const isOnline = useIsOnline();
  const deliverReceipt = useReceiptDelivery();
  const sendQueuedItems = useEffectEvent(() => {
    const { receipts } = usePendingReceipts.getState();
    void Promise.allSettled([sendQueuedFeedback(), ...receipts.map(deliverReceipt)]);
  });

  useEffect(() => {
    if (!isOnline) return;
    sendQueuedItems();
    const timer = setInterval(() => sendQueuedItems(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline]);
}

/** Delivers a purchase that the store completed while the app was closed. */
function useUnreportedPurchase(): void {
  const { billing } = useServices();
  const deliverReceipt = useReceiptDelivery();
  const { data: subscription } = useSubscription();
  const lacksAccess = subscription !== undefined && !grantsAccess(subscription);
  const reportPurchase = useEffectEvent(async () => {
    const purchase = await billing.getStatus();
    if (purchase.receipt && grantsAccess(purchase)) await deliverReceipt(purchase.receipt);
  });

  useEffect(() => {
    // A failure is retried at the next start, and Restore does the same on request.
    if (lacksAccess) reportPurchase().catch(() => undefined);
  }, [lacksAccess]);
}

/** Returns to the choice of child if the active one has been deleted. */
function useDeletedChildCheck(): void {
  const childId = useSessionStore((session) => session.childId);
  const { data: children, isFetching } = useChildren();
  const isDeleted = !isFetching && children?.every(({ id }) => id !== childId);
  useEffect(() => {
    if (isDeleted) selectChild(null);
  }, [isDeleted]);
}

/** Keeps the scheduled reminder at the chosen time and in the interface language. */
function useReminderSchedule(): void {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { isEnabled, time } = useReminderStore();
  useEffect(() => {
    const update = isEnabled
      ? reminders.scheduleReminder({
          time,
          title: t('me.reminder.title'),
          body: t('me.reminder.body'),
        })
      : reminders.cancelReminder();
    update.catch(() => useReminderStore.setState({ isEnabled: false }));
  }, [isEnabled, time, reminders, t]);
}

export function useAccountTasks(): void {
  useQueuedDelivery();
  useUnreportedPurchase();
  useDeletedChildCheck();
  useReminderSchedule();
}
