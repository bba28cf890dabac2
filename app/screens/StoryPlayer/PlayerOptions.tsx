import animalRabbit from '@iconify-icons/fluent/animal-rabbit-24-filled';
import animalTurtle from '@iconify-icons/fluent/animal-turtle-24-filled';
import personVoice from '@iconify-icons/fluent/person-voice-24-filled';
import textDescription from '@iconify-icons/fluent/text-description-24-filled';
import weatherMoon from '@iconify-icons/fluent/weather-moon-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Story } from '@/api/generated';
import { spacing } from '@/design-system';
import { usePlaybackStatus } from '@/hooks/useAudioPlayer';
import type { VideoPlayer } from '@/services/video';
import { updateSettings, useSettingsStore } from '@/stores/settings';

import { useStartBedtime } from '../Bedtime/useStartBedtime';
import { OptionButton } from './OptionButton';

export const SLOW_RATE = 0.75;

interface PlayerOptionsProps {
  story: Story;
  player: VideoPlayer;
  isTranscriptDisabled: boolean;
  onOpenTranscript: () => void;
}

export function PlayerOptions({
  story,
  player,
  isTranscriptDisabled,
  onOpenTranscript,
}: PlayerOptionsProps): ReactNode {
  const { t } = useTranslation();
  const startBedtime = useStartBedtime();
  const voice = useSettingsStore((settings) => settings.voice);
  const isSlow = usePlaybackStatus(player, ({ rate }) => rate === SLOW_RATE);
  const speedLabel = t(isSlow ? 'stories.player.slow' : 'stories.player.normal');
  const voiceLabel = t(`stories.player.${voice}`);

  function listenOnly(): void {
    const { positionMs, durationMs } = player.getStatus();
    startBedtime(story, positionMs < durationMs ? positionMs : 0);
  }

  return (
    <View style={styles.row}>
      <OptionButton
        icon={isSlow ? animalTurtle : animalRabbit}
        label={speedLabel}
        accessibilityLabel={t('stories.player.speed', { value: speedLabel })}
        onPress={() => player.setRate(isSlow ? 1 : SLOW_RATE)}
      />
      {story.hasVoiceChoice && (
        <OptionButton
          icon={personVoice}
          label={voiceLabel}
          accessibilityLabel={t('stories.player.voice', { value: voiceLabel })}
          isDisabled={story.mediaStatus !== 'ready'}
          onPress={() => updateSettings({ voice: voice === 'female' ? 'male' : 'female' })}
        />
      )}
      <OptionButton
        icon={textDescription}
        label={t('stories.player.transcript')}
        isDisabled={isTranscriptDisabled}
        onPress={onOpenTranscript}
      />
      <OptionButton
        icon={weatherMoon}
        label={t('stories.player.listenOnly')}
        onPress={listenOnly}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm } });
