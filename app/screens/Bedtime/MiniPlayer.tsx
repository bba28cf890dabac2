import dismiss from '@iconify-icons/fluent/dismiss-24-filled';
import pause from '@iconify-icons/fluent/pause-24-filled';
import play from '@iconify-icons/fluent/play-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createStylesHook,
  FloatingBarHeightContext,
  IconButton,
  Mascot,
  radii,
  sizes,
  spacing,
  Text,
  ThemeProvider,
  Touchable,
  useBottomInset,
} from '@/design-system';
import type { BedtimeSession } from '@/stores/bedtime/session';
import { stopBedtime, useBedtimeStore } from '@/stores/bedtime/store';

import { useBedtimePlayback } from './useBedtimePlayback';

const MINI_PLAYER_HEIGHT = 64;

/** Returns the mini player while bedtime listening is active, and otherwise null. */
export function useMiniPlayer(): ReactNode {
  const session = useBedtimeStore((state) => state.session);
  if (!session) return null;
  return (
    <ThemeProvider scheme="dark">
      <MiniPlayer session={session} />
    </ThemeProvider>
  );
}

/** Floats the mini player above the tab bar, and makes the tabs' content clear both. */
export function MiniPlayerLayout({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const miniPlayer = useMiniPlayer();
  const bottom = useBottomInset() + sizes.tabBar + spacing.sm;
  const extraHeight = miniPlayer ? MINI_PLAYER_HEIGHT + spacing.sm : 0;
  return (
    <FloatingBarHeightContext value={sizes.tabBar + extraHeight}>
      {children}
      {miniPlayer && <View style={[styles.floating, { bottom }]}>{miniPlayer}</View>}
    </FloatingBarHeightContext>
  );
}

function MiniPlayer({ session }: { session: BedtimeSession }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { story, isPlaying, isPreparing, problemMessage, timerMessage, togglePlayback } =
    useBedtimePlayback(session);
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('stories.bedtime.open', { title: story.title })}
        onPress={() => navigation.navigate('Bedtime')}
        style={styles.link}
      >
        <View style={styles.avatar}>
          <Mascot pose="sleep" size={38} />
        </View>
        <View style={styles.text}>
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {story.title}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {problemMessage ?? timerMessage}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={isPlaying ? pause : play}
        label={t(isPlaying ? 'stories.player.pause' : 'stories.player.play')}
        variant="recording"
        isDisabled={isPreparing}
        onPress={togglePlayback}
      />
      <IconButton
        icon={dismiss}
        label={t('stories.bedtime.stop')}
        variant="text"
        onPress={stopBedtime}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  floating: { position: 'absolute', left: spacing.md, right: spacing.md },
  bar: {
    height: MINI_PLAYER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: tints.purple.fill,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  text: { flex: 1, paddingRight: spacing.sm },
}));
