import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import type { StoryScene } from '@/api/generated';
import { MediaImage } from '@/components/MediaImage';
import { createStylesHook, radii, spacing, Text, useTheme } from '@/design-system';
import { usePlaybackStatus } from '@/hooks/useAudioPlayer';
import { useMediaResolver } from '@/hooks/useMediaResolver';
import type { VideoPlayer } from '@/services/video';

interface StoryStageProps {
  player: VideoPlayer;
  videoUrl: string | null;
  scenes: StoryScene[];
  /** This scene's image covers the video until that has a frame to show. */
  sceneIndex: number;
  isPreparing: boolean;
}

export function StoryStage({
  player,
  videoUrl,
  scenes,
  sceneIndex,
  isPreparing,
}: StoryStageProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const resolveMediaUri = useMediaResolver();
  const videoUri = videoUrl && resolveMediaUri(videoUrl);
  const isVideoShown = usePlaybackStatus(
    player,
    ({ durationMs, positionMs, hasError }) =>
      player.getUri() === videoUri && durationMs > 0 && positionMs > 0 && !hasError,
  );
  // The next scene is mounted early, so that its image has loaded when it is due.
  const stillIndexes = [sceneIndex, sceneIndex + 1].filter((index) => index < scenes.length);

  return (
    <View testID={isVideoShown ? 'story-video' : 'story-still'} style={styles.stage}>
      <player.View />
      {!isVideoShown &&
        stillIndexes.map((index) => (
          <MediaImage
            key={index}
            url={scenes[index]!.imageUrl}
            contentFit="cover"
            style={[StyleSheet.absoluteFill, index !== sceneIndex && styles.hidden]}
          />
        ))}
      <Pressable
        // A shortcut for the play button, which screen readers use instead.
        aria-hidden
        tabIndex={-1}
        onPress={() => (player.getStatus().isPlaying ? player.pause() : player.play())}
        style={StyleSheet.absoluteFill}
      />
      {isPreparing && (
        <View accessible role="alert" style={styles.notice}>
          <ActivityIndicator color={colors.accent} />
          <Text variant="label" color="onToolbar">
            {t('stories.player.preparing')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stage: {
    width: '100%',
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  hidden: { opacity: 0 },
  notice: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.toolbarBackground,
  },
}));
