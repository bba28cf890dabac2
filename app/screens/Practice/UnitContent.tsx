import eye from '@iconify-icons/fluent/eye-24-filled';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Token } from '@/api/generated';
import { createStylesHook, Icon, radii, sizes, spacing, Text, Touchable } from '@/design-system';
import { countTokens, hasPrompt, isLongText, type PracticeUnit } from '@/domain/practiceUnits';
import { limitVisibility, type TextVisibility } from '@/domain/textVisibility';
import type { WordHighlight } from '@/hooks/useWordHighlight';
import { useSettingsStore } from '@/stores/settings';

import { ReadingText } from './ReadingText';
import { UnitImage } from './UnitImage';
import { useIsShortScreen } from './useIsShortScreen';

interface UnitContentProps {
  unit: PracticeUnit;
  highlight: WordHighlight;
  visibility: TextVisibility;
  onWordPress?: (token: Token) => void;
  /** Shown under the text. The button that reveals masked text takes the place of `caption`. */
  navigation?: { previous: ReactNode; caption: ReactNode; next: ReactNode };
}

/** A unit's image, text and translation, masked or hidden as `visibility` says. */
export function UnitContent({
  unit,
  highlight,
  onWordPress,
  navigation,
  ...props
}: UnitContentProps): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const isTranslationShown = useSettingsStore((settings) => settings.isTranslationShown);
  const [isHeld, setIsHeld] = useState(false);

  const visibility = limitVisibility(props.visibility, hasPrompt(unit));
  const isHidden = visibility === 'hidden';
  const isCovered = isHidden && !isHeld;
  const isLong = isLongText(unit.sentences);
  const imageSize =
    height * (isLong || isShortScreen || countTokens(unit.sentences) > 4 ? 0.09 : 0.14);
  const footer =
    visibility === 'full' ? (
      navigation?.caption
    ) : (
      <RevealButton isHeld={isHeld} onChange={setIsHeld} />
    );
  const translation = unit.translation && (isTranslationShown || isHidden) && (
    <Text
      variant={isHidden ? 'heading' : 'body'}
      color={isHidden ? 'textPrimary' : 'textSecondary'}
      align={isLong ? 'left' : 'center'}
    >
      {unit.translation}
    </Text>
  );
  // Where the text may overflow, the translation scrolls with it instead of taking its height.
  const isTranslationInText = (isLong || isShortScreen) && !isHidden;
  const maxTextHeight = height * (isTranslationInText && !isShortScreen ? 0.34 : 0.28);

  return (
    <>
      <View style={styles.content}>
        <UnitImage unit={unit} size={imageSize} />
        {/* Hidden text keeps its space, so that the button does not move from under the finger. */}
        <View>
          <View aria-hidden={isCovered} style={isCovered && styles.covered}>
            <ReadingText
              sentences={unit.sentences}
              highlight={highlight}
              glosses={isTranslationShown ? unit.glosses : undefined}
              maxHeight={maxTextHeight}
              isMasked={visibility !== 'full' && !isHeld}
              onWordPress={isCovered ? undefined : onWordPress}
            >
              {isTranslationInText && translation}
            </ReadingText>
          </View>
          {isCovered && (
            <View style={styles.cover}>
              <Text variant="section" color="textSecondary" aria-hidden>
                ? ? ?
              </Text>
            </View>
          )}
        </View>
        {!isTranslationInText && translation}
      </View>
      {(navigation ?? footer) && (
        <View style={styles.footer}>
          {navigation?.previous}
          <View style={styles.footerCenter}>{footer}</View>
          {navigation?.next}
        </View>
      )}
    </>
  );
}

function RevealButton({
  isHeld,
  onChange,
}: {
  isHeld: boolean;
  onChange: (isHeld: boolean) => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('practice.holdToReveal')}
      onPressIn={() => onChange(true)}
      onPressOut={() => onChange(false)}
      // A screen reader cannot hold, so its activation toggles.
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onChange(!isHeld)}
      style={styles.revealButton}
    >
      <Icon source={eye} size={20} />
      <Text variant="label" selectable={false} maxFontSizeMultiplier={1.15}>
        {t('practice.holdToReveal')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  covered: { opacity: 0 },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceNested,
  },
  footer: { flexDirection: 'row', alignItems: 'center' },
  footerCenter: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  revealButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
}));
