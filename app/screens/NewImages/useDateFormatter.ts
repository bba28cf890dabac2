import { format } from 'date-fns';
import { useTranslation } from 'react-i18next';

export function useDateFormatter(): (date: number | string) => string {
  const { t } = useTranslation();
  return (date) => format(date, t('imageSets.saved.dateFormat'));
}
