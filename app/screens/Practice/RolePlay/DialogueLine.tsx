import { type ReactNode, use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Card } from '@/api/generated';
import { RevealContext } from '@/components/FollowingScrollView';
import { HighlightedText } from '@/components/HighlightedText';
import { createStylesHook, radii, spacing, Text } from '@/design-system';
import type { WordHighlight } from '@/hooks/useWordHighlight';
import { useSettingsStore } from '@/stores/settings';

import { SpeakerAvatar } from './SpeakerAvatar';

interface DialogueLineProps {
  line: Card;
  isOwn: boolean;
  isMasked: boolean;
  /** Null unless this is the current line. */
  highlight: WordHighlight | null;
}

/** One line as a speech bubble. The child's own lines are on the right. */
export function DialogueLine({ line, isOwn, isMasked, highlight }: DialogueLineProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTranslationShown = useSettingsStore((settings) => settings.isTranslationShown);
  const viewRef = useRef<View>(null);
  const reveal = use(RevealContext);
  const isCurrent = highlight !== null;
  const { speaker } = line;

  useEffect(() => {
    if (isCurrent && viewRef.current) reveal(viewRef.current);
  }, [isCurrent, reveal]);

  return (
    <View ref={viewRef} collapsable={false} style={[styles.row, isOwn && styles.ownRow]}>
      {speaker && <SpeakerAvatar speaker={speaker} size={40} />}
      <View
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.otherBubble,
          isCurrent && (isOwn ? styles.ownOutline : styles.otherOutline),
        ]}
      >
        {speaker && (
          <Text variant="caption" color="textSecondary" style={styles.caption}>
            {isOwn ? t('practice.rolePlay.me', { name: speaker.name }) : speaker.name}
          </Text>
        )}
        <HighlightedText
          tokens={line.sentences.flatMap(({ tokens }) => tokens)}
          highlight={highlight}
          size="paragraph"
          align="left"
          isMasked={isMasked}
        />
        {line.translation && (isTranslationShown || isMasked) && (
          <Text variant="secondary" color="textSecondary" style={styles.caption}>
            {line.translation}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  ownRow: { flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  otherBubble: { borderBottomLeftRadius: spacing.xs, backgroundColor: colors.surface },
  ownBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: tints.purple.fill },
  otherOutline: { borderColor: colors.accent },
  ownOutline: { borderColor: colors.recordingAccent },
  caption: { paddingHorizontal: 3 },
}));
