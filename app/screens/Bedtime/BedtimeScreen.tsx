import chevronDown from '@iconify-icons/fluent/chevron-down-24-filled';
import next from '@iconify-icons/fluent/next-24-filled';
import pause from '@iconify-icons/fluent/pause-24-filled';
import play from '@iconify-icons/fluent/play-24-filled';
import previous from '@iconify-icons/fluent/previous-24-filled';
import textBulletList from '@iconify-icons/fluent/text-bullet-list-ltr-24-filled';
import timerIcon from '@iconify-icons/fluent/timer-24-filled';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';

import {
  Icon,
  IconButton,
  Page,
  ProgressBar,
  SegmentedControl,
  spacing,
  Text,
  ThemeProvider,
  useTheme,
} from '@/design-system';
import { SLEEP_TIMER_MINUTES } from '@/domain/stories/sleepTimer';
import { usePlaybackStatus } from '@/hooks/useAudioPlayer';
import { useLanguage } from '@/hooks/useLanguage';
import type { BedtimeSession } from '@/stores/bedtime/session';
import { useBedtimeStore } from '@/stores/bedtime/store';

import { useIsShortScreen } from '../Practice/useIsShortScreen';
import { useLocalizedTitle } from '../Stories/useLocalizedTitle';
import { NightScene } from './NightScene';
import { PlaylistSheet } from './PlaylistSheet';
import { useBedtimePlayback } from './useBedtimePlayback';

export function BedtimeScreen(): ReactNode {
  const session = useBedtimeStore((state) => state.session);
  const isFocused = useIsFocused();
  return (
    <ThemeProvider scheme="dark">
      {isFocused && <SystemBars style="light" />}
      {session && <BedtimePlayer session={session} />}
    </ThemeProvider>
  );
}

function BedtimePlayer({ session }: { session: BedtimeSession }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const localizeTitle = useLocalizedTitle();
  const isChinese = useLanguage() === 'zh';
  const playback = useBedtimePlayback(session);
  const [isPlaylistOpen, setIsPlaylistOpen] = useState(false);
  const upNextMessage = playback.nextStory
    ? t('stories.bedtime.upNext', {
        title: localizeTitle(playback.nextStory.title, playback.nextStory.translation),
      })
    : t('stories.bedtime.lastStory');
  const timerOptions = [
    { value: null, label: t('stories.bedtime.timerOff') },
    ...SLEEP_TIMER_MINUTES.map((value) => ({
      value,
      label: t('stories.minutes', { minutes: value }),
    })),
  ];

  return (
    <Page>
      <View style={[styles.content, { gap: isShortScreen ? spacing.sm : spacing.xl }]}>
        <View style={styles.topBar}>
          <IconButton
            icon={chevronDown}
            label={t('stories.bedtime.minimize')}
            onPress={navigation.goBack}
          />
          <Text variant="heading" role="heading">
            {t('stories.bedtime.title')}
          </Text>
          <IconButton
            icon={textBulletList}
            label={t('stories.bedtime.playlist')}
            onPress={() => setIsPlaylistOpen(true)}
          />
        </View>
        <NightScene />
        <View style={styles.group}>
          <Text variant={isShortScreen ? 'heading' : 'section'} align="center" numberOfLines={2}>
            {playback.story.title}
          </Text>
          {isChinese && (
            <Text variant="label" align="center" numberOfLines={1}>
              {playback.story.translation}
            </Text>
          )}
          <Text aria-live="polite" color="textSecondary" variant="secondary" align="center">
            {playback.problemMessage ?? upNextMessage}
          </Text>
          <StoryProgress session={session} isPreparing={playback.isPreparing} />
        </View>
        <View style={styles.controls}>
          <IconButton
            icon={previous}
            label={t('stories.bedtime.previous')}
            isDisabled={!playback.previousStory}
            onPress={() => session.skipStories(-1)}
          />
          <IconButton
            icon={playback.isPlaying ? pause : play}
            label={t(playback.isPlaying ? 'stories.player.pause' : 'stories.player.play')}
            variant="recording"
            size={isShortScreen ? 64 : 80}
            isDisabled={playback.isPreparing}
            onPress={playback.togglePlayback}
          />
          <IconButton
            icon={next}
            label={t('stories.bedtime.next')}
            isDisabled={!playback.nextStory}
            onPress={() => session.skipStories(1)}
          />
        </View>
        <View style={styles.timer}>
          <View style={styles.timerMessage}>
            <Icon source={timerIcon} size={18} color={colors.textSecondary} />
            <Text variant="secondary" color="textSecondary">
              {playback.timerMessage}
            </Text>
          </View>
          <SegmentedControl<number | null>
            label={t('stories.bedtime.timer')}
            options={timerOptions}
            value={playback.timer?.minuteCount ?? null}
            onChange={(minuteCount) => session.setTimer(minuteCount)}
          />
        </View>
      </View>
      <PlaylistSheet
        session={session}
        isOpen={isPlaylistOpen}
        onClose={() => setIsPlaylistOpen(false)}
      />
    </Page>
  );
}

function StoryProgress(props: { session: BedtimeSession; isPreparing: boolean }): ReactNode {
  const { t } = useTranslation();
  const percent = usePlaybackStatus(props.session.player, ({ positionMs, durationMs }) =>
    durationMs > 0 ? Math.round((positionMs / durationMs) * 100) : 0,
  );
  return (
    <ProgressBar
      label={t('stories.player.position')}
      value={props.isPreparing ? 0 : percent}
      total={100}
      color="recordingAccent"
      style={styles.progress}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, marginVertical: -spacing.sm },
  topBar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  group: { gap: spacing.xs },
  progress: { marginTop: spacing.sm },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
  },
  timer: { gap: spacing.sm },
  timerMessage: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
