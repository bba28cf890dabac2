import headphone from '@iconify-icons/fluent-emoji-flat/headphone';
import arrowSync from '@iconify-icons/fluent/arrow-sync-24-filled';
import play from '@iconify-icons/fluent/play-24-filled';
import stop from '@iconify-icons/fluent/stop-24-filled';
import { format } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryState } from '@/components/QueryState';
import { WaveformBars } from '@/components/WaveformBars';
import {
  Button,
  Card,
  createStylesHook,
  IconButton,
  radii,
  showToast,
  Skeleton,
  spacing,
  Text,
  useTheme,
} from '@/design-system';
import type { Recording } from '@/domain/recording';
import { convertLevelsToPeaks } from '@/domain/waveform';
import { useAudioPlayer, usePlaybackStatus } from '@/hooks/useAudioPlayer';
import { useDateLocale } from '@/hooks/useLanguage';
import { useServices } from '@/services';
import { playClip } from '@/services/audio/playClip';

import { EmptyCard } from './EmptyCard';
import { useRecordingPairs } from './useRecordingPairs';

const WAVEFORM_WIDTH = 100;
const WAVEFORM_HEIGHT = 36;

/** The earliest kept and the latest recording of a card, side by side. */
export function RecordingComparison(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useRecordingPairs();
  const [pairIndex, setPairIndex] = useState(0);
  return (
    <QueryState query={query} skeleton={<Skeleton height={220} />}>
      {(pairs) => {
        const pair = pairs[pairIndex % pairs.length];
        if (!pair) return <EmptyCard image={headphone} message={t('me.report.recordings.empty')} />;
        return (
          <Card>
            <Text variant="heading" align="center" numberOfLines={3}>
              {pair.card.text}
            </Text>
            <View key={pair.card.id} style={styles.pair}>
              <RecordingPanel kind="earliest" recording={pair.earliest} />
              <RecordingPanel kind="latest" recording={pair.latest} />
            </View>
            {pairs.length > 1 && (
              <Button
                label={t('me.report.recordings.next')}
                icon={arrowSync}
                variant="neutral"
                isCompact
                onPress={() => setPairIndex(pairIndex + 1)}
              />
            )}
          </Card>
        );
      }}
    </QueryState>
  );
}

function RecordingPanel({
  kind,
  recording,
}: {
  kind: 'earliest' | 'latest';
  recording: Recording;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const locale = useDateLocale();
  const { recordingFiles } = useServices();
  const player = useAudioPlayer();
  const isPlaying = usePlaybackStatus(player, (status) => status.isPlaying);
  const name = t(`me.report.recordings.${kind}`);

  async function playRecording(): Promise<void> {
    for (const { fileName } of recording.segments) {
      const source = recordingFiles.getUri(fileName);
      const outcome = source === null ? 'failed' : await playClip(player, { source });
      if (outcome === 'failed') showToast(t('me.report.recordings.failed'));
      if (outcome !== 'finished') return;
    }
  }

  return (
    <View style={styles.panel}>
      <View>
        <Text variant="row" align="center">
          {name}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {format(recording.createdAt, t('me.dayFormat'), { locale })}
        </Text>
      </View>
      <WaveformBars
        peaks={convertLevelsToPeaks(recording.segments.flatMap(({ levelsDb }) => levelsDb))}
        width={WAVEFORM_WIDTH}
        height={WAVEFORM_HEIGHT}
        color={kind === 'latest' ? colors.recordingAccent : colors.waveformInactive}
      />
      <IconButton
        icon={isPlaying ? stop : play}
        label={t(isPlaying ? 'me.report.recordings.stop' : 'me.report.recordings.play', { name })}
        variant={kind === 'latest' ? 'recording' : 'neutral'}
        onPress={isPlaying ? () => player.pause() : playRecording}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pair: { flexDirection: 'row', gap: spacing.sm },
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceNested,
  },
}));
