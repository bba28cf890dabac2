import eye from '@iconify-icons/fluent/eye-24-filled';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Token } from '@/api/generated';
import { createStylesHook, Icon, radii, sizes, spacing, Text, Touchable } from '@/design-system';
import type { PracticeUnit } from '@/domain/practiceUnits';
import type { TextVisibility } from '@/domain/textVisibility';
import type { WordHighlight } from '@/hooks/useWordHighlight';
import { useSettingsStore } from '@/stores/settings';

import { ReadingText } from './ReadingText';

interface UnitContentProps {
  unit: PracticeUnit;
  highlight: WordHighlight | null;
  visibility: TextVisibility;
  onWordPress?: (token: Token) => void;
}

/** A unit's text and translation, masked or hidden as `visibility` says, with hold to reveal. */
export function UnitContent({
  unit,
  highlight,
  visibility,
  onWordPress,
}: UnitContentProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isTranslationShown = useSettingsStore((settings) => settings.isTranslationShown);
  const [isHeld, setIsHeld] = useState(false);
  const isHidden = visibility === 'hidden';
  const isCovered = isHidden && !isHeld;

  return (
    <View style={styles.content}>
      {/* Hidden text keeps its space, so that the button does not move from under the finger. */}
      <View style={styles.textArea}>
        <View aria-hidden={isCovered} style={isCovered && styles.covered}>
          <ReadingText
            sentences={unit.sentences}
            highlight={highlight}
            maxHeight={height * 0.3}
            isMasked={visibility !== 'full' && !isHeld}
            onWordPress={isCovered ? undefined : onWordPress}
          />
        </View>
        {isCovered && (
          <View style={styles.cover}>
            <Text variant="section" color="textSecondary" aria-hidden>
              ? ? ?
            </Text>
          </View>
        )}
      </View>
      {unit.translation && (isTranslationShown || isHidden) && (
        <Text
          variant={isHidden ? 'heading' : 'body'}
          color={isHidden ? 'textPrimary' : 'textSecondary'}
          align="center"
        >
          {unit.translation}
        </Text>
      )}
      {visibility !== 'full' && (
        <Touchable
          aria-label={t('practice.holdToReveal')}
          onPressIn={() => setIsHeld(true)}
          onPressOut={() => setIsHeld(false)}
          // A screen reader cannot hold, so its activation toggles.
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={() => setIsHeld(!isHeld)}
          style={styles.revealButton}
        >
          <Icon source={eye} size={20} />
          <Text variant="label" selectable={false}>
            {t('practice.holdToReveal')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { gap: spacing.sm },
  textArea: { justifyContent: 'center' },
  covered: { opacity: 0 },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.control,
  },
  revealButton: {
    alignSelf: 'center',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
}));
