import stop from '@iconify-icons/fluent/stop-24-filled';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { LevelMeter } from '@/components/LevelMeter';
import {
  createStylesHook,
  Icon,
  type IconSource,
  radii,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@/design-system';
import { LEVEL_FRAME_MS } from '@/domain/recording';
import type { RecorderControls } from '@/hooks/useRecorder';

const MAIN_BUTTON_HEIGHT = 76;
/** Stop appears where Record was, so it waits out the second tap of a double tap. */
const STOP_DELAY_MS = 400;

interface ToolbarButtonProps {
  label: string;
  icon: IconSource;
  onPress: () => void;
  isDisabled?: boolean;
  isLoading?: boolean;
}

/** The dark bar at the foot of a practice screen: `ToolbarButton`s, then one `ToolbarMainButton`. */
export function Toolbar({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View role="toolbar" style={styles.toolbar}>
      {children}
    </View>
  );
}

export function ToolbarButton({
  label,
  icon,
  onPress,
  isDisabled,
  isLoading,
}: ToolbarButtonProps): ReactNode {
  const styles = useStyles();
  const color = useTheme().colors.onToolbar;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      {isLoading ? (
        <ActivityIndicator color={color} style={styles.spinner} />
      ) : (
        <Icon source={icon} size={28} color={color} />
      )}
      <Text variant="caption" color="onToolbar" align="center" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ToolbarMainButton({
  label,
  icon,
  onPress,
  isDisabled,
  isRecording = false,
}: Omit<ToolbarButtonProps, 'isLoading'> & { isRecording?: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isRecording ? 'onDanger' : 'onAccent';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.mainButton, { backgroundColor: isRecording ? colors.danger : colors.accent }]}
    >
      <Icon source={icon} size={28} color={colors[color]} />
      <Text variant="heading" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Replaces a screen's toolbar while the microphone is open. */
export function RecorderToolbar({ recorder }: { recorder: RecorderControls }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const canStop = useStore(
    recorder.levels,
    ({ levelsDb }) => levelsDb.length * LEVEL_FRAME_MS >= STOP_DELAY_MS,
  );
  return (
    <Toolbar>
      <View style={styles.meter}>
        <LevelMeter levels={recorder.levels} color="onToolbar" />
      </View>
      <ToolbarMainButton
        label={t('practice.stop')}
        icon={stop}
        isRecording
        isDisabled={!canStop}
        onPress={recorder.stop}
      />
    </Toolbar>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.toolbarBackground,
  },
  button: {
    flex: 1,
    height: MAIN_BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  spinner: { height: 28 },
  mainButton: {
    width: '46%',
    height: MAIN_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.xs,
    borderRadius: radii.full,
  },
  meter: { flex: 1, paddingLeft: spacing.lg, paddingRight: spacing.sm },
}));
