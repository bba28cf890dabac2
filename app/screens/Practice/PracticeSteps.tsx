import checkmarkCircle from '@iconify-icons/fluent/checkmark-circle-24-filled';
import headphones from '@iconify-icons/fluent/headphones-24-filled';
import mic from '@iconify-icons/fluent/mic-24-filled';
import pulse from '@iconify-icons/fluent/pulse-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from '@/design-system';

import { useIsShortScreen } from './useIsShortScreen';

const STEPS = [
  { name: 'listen', icon: headphones },
  { name: 'speak', icon: mic },
  { name: 'compare', icon: pulse },
  { name: 'check', icon: checkmarkCircle },
] as const;

/** The four steps. A short screen gives their space to the text. */
export function PracticeSteps({ step }: { step: (typeof STEPS)[number]['name'] }): ReactNode {
  const { t } = useTranslation();
  if (useIsShortScreen()) return null;
  return (
    <Stepper
      steps={STEPS.map(({ name, icon }) => ({ label: t(`practice.steps.${name}`), icon }))}
      currentIndex={STEPS.findIndex(({ name }) => name === step)}
    />
  );
}
