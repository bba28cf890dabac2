import man from '@iconify-icons/fluent-emoji-flat/man-light';
import turtle from '@iconify-icons/fluent-emoji-flat/turtle';
import woman from '@iconify-icons/fluent-emoji-flat/woman-light';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SegmentedControl, spacing } from '@/design-system';
import { useLanguage } from '@/hooks/useLanguage';
import { updateSettings } from '@/stores/settings';

import type { PracticeOptions } from './usePracticeOptions';

/** Below this width, the English labels fit in one row only without their icons. */
const MIN_WIDTH_FOR_ICONS = 360;

export const VOICE_IMAGES = { female: woman, male: man };

/** The speed and voice toggles. */
export function PlaybackOptions({ options }: { options: PracticeOptions }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const hasIcons = useLanguage() === 'zh' || width >= MIN_WIDTH_FOR_ICONS;
  const icons = hasIcons ? { slow: turtle, ...VOICE_IMAGES } : null;
  return (
    <View style={styles.row}>
      <SegmentedControl
        label={t('practice.speed.label')}
        options={
          [
            { value: 'slow', label: t('practice.speed.slow'), icon: icons?.slow },
            { value: 'normal', label: t('practice.speed.normal') },
          ] as const
        }
        value={options.speed}
        onChange={options.setSpeed}
        style={styles.control}
      />
      <SegmentedControl
        label={t('practice.voice.label')}
        options={
          [
            { value: 'female', label: t('practice.voice.female'), icon: icons?.female },
            { value: 'male', label: t('practice.voice.male'), icon: icons?.male },
          ] as const
        }
        value={options.voice}
        onChange={(voice) => updateSettings({ voice })}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  control: { flexGrow: 1 },
});
