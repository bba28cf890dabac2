import { format } from 'date-fns';
import { useTranslation } from 'react-i18next';

import type { Subscription } from '@/api/generated';
import { useDateLocale } from '@/hooks/useLanguage';

/** Returns the subscription's state and date in one line. */
export function useSubscriptionSummary(subscription: Subscription | undefined): string | undefined {
  const { t } = useTranslation();
  const locale = useDateLocale();
  if (!subscription) return undefined;
  const date = subscription.expiresAt ? format(subscription.expiresAt, 'PPP', { locale }) : '';
  return t(`subscription.states.${subscription.status}.summary`, { date });
}
