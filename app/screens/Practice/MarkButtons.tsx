import arrowCounterclockwise from '@iconify-icons/fluent/arrow-counterclockwise-24-filled';
import checkmark from '@iconify-icons/fluent/checkmark-24-filled';
import chevronLeft from '@iconify-icons/fluent/chevron-left-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system';
import type { MarkResult } from '@/domain/progress/records';

import { ButtonRow } from './ButtonRow';

interface MarkButtonsProps {
  onMark: ((result: MarkResult) => void) | null;
  onBack: () => void;
}

/** Again and Checked. A recording is marked once, so without `onMark` there is only Back. */
export function MarkButtons({ onMark, onBack }: MarkButtonsProps): ReactNode {
  const { t } = useTranslation();
  if (!onMark) {
    return (
      <Button label={t('common.back')} icon={chevronLeft} variant="neutral" onPress={onBack} />
    );
  }
  return (
    <ButtonRow>
      <Button
        label={t('practice.again')}
        icon={arrowCounterclockwise}
        variant="neutral"
        onPress={() => onMark('again')}
      />
      <Button
        label={t('practice.checked')}
        icon={checkmark}
        variant="success"
        onPress={() => onMark('checked')}
      />
    </ButtonRow>
  );
}
