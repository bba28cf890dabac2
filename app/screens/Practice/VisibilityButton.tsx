import eye from '@iconify-icons/fluent/eye-24-filled';
import eyeOff from '@iconify-icons/fluent/eye-off-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getNextVisibility, limitVisibility } from '@/domain/textVisibility';

import { ToolbarButton } from './Toolbar';
import type { PracticeOptions } from './usePracticeOptions';

/** The toolbar button that steps from full text to first letters to hidden text. */
export function VisibilityButton({
  options,
  hasPrompt,
}: {
  options: PracticeOptions;
  hasPrompt: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const nextVisibility = getNextVisibility(
    limitVisibility(options.visibility, hasPrompt),
    hasPrompt,
  );
  return (
    <ToolbarButton
      label={t(`practice.visibility.${nextVisibility}`)}
      icon={nextVisibility === 'full' ? eye : eyeOff}
      onPress={() => options.setVisibility(nextVisibility)}
    />
  );
}
