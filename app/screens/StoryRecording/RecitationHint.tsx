import eye from '@iconify-icons/fluent/eye-24-filled';
import eyeOff from '@iconify-icons/fluent/eye-off-24-filled';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Sentence } from '@/api/generated';
import { HighlightedText } from '@/components/HighlightedText';
import { Button, Card } from '@/design-system';

const HINT_ACTIONS = {
  hidden: { label: 'showHint', icon: eye, next: 'firstLetters' },
  firstLetters: { label: 'showWords', icon: eye, next: 'full' },
  full: { label: 'hideWords', icon: eyeOff, next: 'hidden' },
} as const;

/** Reveals a scene's text on request: its first letters, then all of it. */
export function RecitationHint({ sentences }: { sentences: Sentence[] }): ReactNode {
  const { t } = useTranslation();
  const [visibility, setVisibility] = useState<keyof typeof HINT_ACTIONS>('hidden');
  const { label, icon, next } = HINT_ACTIONS[visibility];
  return (
    <>
      <Button
        label={t(`stories.recording.${label}`)}
        icon={icon}
        variant="neutral"
        isCompact
        onPress={() => setVisibility(next)}
      />
      {visibility !== 'hidden' && (
        <Card>
          <HighlightedText
            tokens={sentences.flatMap(({ tokens }) => tokens)}
            highlight={null}
            size="paragraph"
            align="left"
            isMasked={visibility === 'firstLetters'}
          />
        </Card>
      )}
    </>
  );
}
