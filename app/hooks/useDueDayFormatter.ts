import { format } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { getDayStart } from '@/domain/progress/calendar';

import { useTodayStart } from './useClock';
import { useDateLocale } from './useLanguage';

/** Returns a function that names the day `daysUntilDue` days from today. */
export function useDueDayFormatter(): (daysUntilDue: number) => string {
  const { t } = useTranslation();
  const locale = useDateLocale();
  const todayStart = useTodayStart();
  return (daysUntilDue) => {
    if (daysUntilDue === 0) return t('review.today');
    if (daysUntilDue === 1) return t('review.tomorrow');
    return format(getDayStart(todayStart, daysUntilDue), t('review.dayFormat'), { locale });
  };
}
