import pause from '@iconify-icons/fluent/pause-24-filled';
import play from '@iconify-icons/fluent/play-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolbarMainButton } from './Toolbar';
import type { useSequence } from './useSequence';

/** The toolbar button that pauses and resumes `sequence`. */
export function PauseButton({ sequence }: { sequence: ReturnType<typeof useSequence> }): ReactNode {
  const { t } = useTranslation();
  return sequence.status === 'running' ? (
    <ToolbarMainButton label={t('practice.pause')} icon={pause} onPress={sequence.pause} />
  ) : (
    <ToolbarMainButton label={t('common.continue')} icon={play} onPress={sequence.start} />
  );
}
