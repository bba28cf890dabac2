import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MascotMessage } from '@/components/MascotMessage';
import { type Hint, isRetryHint } from '@/domain/hints';

import { useIsShortScreen } from '../useIsShortScreen';

const PRAISE_HINTS: Hint[] = ['smooth', 'clear', 'fasterThanLastTry'];

/** The hint about a recording and, where the screen has the space, what to do next. */
export function HintMessage({ hint }: { hint: Hint }): ReactNode {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const shouldRetry = isRetryHint(hint);
  const message = t(shouldRetry ? 'practice.compare.tryAgain' : 'practice.compare.question');
  const restingPose = PRAISE_HINTS.includes(hint) ? 'cheer' : 'idle';
  return (
    <MascotMessage
      title={t(`practice.hints.${hint}`)}
      message={isShortScreen ? undefined : message}
      pose={shouldRetry ? 'puzzled' : restingPose}
    />
  );
}
