import man from '@iconify-icons/fluent-emoji-flat/man-light';
import turtle from '@iconify-icons/fluent-emoji-flat/turtle';
import woman from '@iconify-icons/fluent-emoji-flat/woman-light';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, spacing } from '@/design-system';
import { updateSettings } from '@/stores/settings';

import type { PracticeOptions } from './usePracticeOptions';

export const VOICE_IMAGES = { female: woman, male: man };

/** The speed and voice toggles. */
export function PlaybackOptions({ options }: { options: PracticeOptions }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <SegmentedControl
        label={t('practice.speed.label')}
        options={
          [
            { value: 'slow', label: t('practice.speed.slow'), icon: turtle },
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
            { value: 'female', label: t('practice.voice.female'), icon: woman },
            { value: 'male', label: t('practice.voice.male'), icon: man },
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
