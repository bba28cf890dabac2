import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ValidationKey } from '@/domain/imageSets/cards';

export function useValidationMessage(): (error: FieldError | undefined) => string | undefined {
  const { t } = useTranslation();
  return (error) => error && t(`imageSets.validation.${error.message as ValidationKey}`);
}
