import pause from '@iconify-icons/fluent/pause-24-filled';
import play from '@iconify-icons/fluent/play-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Waveform } from '@/components/Waveform';
import { IconButton, spacing, Text, useTheme } from '@/design-system';
import type { Track } from '@/domain/comparison';
import type { PlaybackSource } from '@/domain/playback';
import { formatSeconds } from '@/domain/recording';
import { usePlaybackStatus } from '@/hooks/useAudioPlayer';

import { useIsShortScreen } from '../useIsShortScreen';

interface TrackRowProps {
  track: Track;
  name: string;
  avatar: ReactNode;
  peaks: readonly number[];
  durationMs: number;
  source: PlaybackSource;
  onToggle: () => void;
  onSeek: (positionMs: number) => void;
}

/** One waveform with its play button. Its speaker is named above it, or beside it on a short screen. */
export function TrackRow({
  track,
  name,
  avatar,
  onToggle,
  ...waveformProps
}: TrackRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isPlaying = usePlaybackStatus(waveformProps.source, (status) => status.isPlaying);
  const isShortScreen = useIsShortScreen();
  const isModel = track === 'model';

  const controls = (
    <>
      <IconButton
        icon={isPlaying ? pause : play}
        label={t(`practice.compare.${isPlaying ? 'pause' : 'play'}.${track}`)}
        variant={isModel ? 'primary' : 'recording'}
        onPress={onToggle}
      />
      <Waveform
        {...waveformProps}
        label={t(`practice.compare.waveform.${track}`)}
        color={isModel ? colors.accentForeground : colors.recordingAccent}
      />
    </>
  );

  if (isShortScreen) {
    return (
      <View style={styles.row}>
        {controls}
        <View style={styles.speaker}>
          {avatar}
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1}>
            {name}
          </Text>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.track}>
      <View style={styles.row}>
        {avatar}
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.name}>
          {name}
        </Text>
        <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {t('practice.seconds', { seconds: formatSeconds(waveformProps.durationMs) })}
        </Text>
      </View>
      <View style={styles.controls}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  speaker: { width: 52, alignItems: 'center', gap: 2 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
