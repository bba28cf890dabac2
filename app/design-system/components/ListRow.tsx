import chevronRight from '@iconify-icons/fluent/chevron-right-24-filled';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { sizes, spacing } from '../primitives/scale';
import { useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  maxTitleLineCount?: number;
}

/** A row of a list. Group rows in a flush `Card`. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  maxTitleLineCount,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="row" numberOfLines={maxTitleLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary" numberOfLines={maxTitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ??
        (onPress && <Icon source={chevronRight} size={20} color={colors.textSecondary} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that toggles as a whole, because a switch alone is smaller than a touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.switch}>
            <Switch
              value={value}
              thumbColor={colors.onToolbar}
              trackColor={{ false: colors.waveformInactive, true: colors.accent }}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
  switch: { pointerEvents: 'none' },
  text: { flex: 1, gap: 2 },
});
