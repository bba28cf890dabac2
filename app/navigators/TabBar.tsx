import arrowRepeatAll from '@iconify-icons/fluent/arrow-repeat-all-24-filled';
import bookOpen from '@iconify-icons/fluent/book-open-24-filled';
import imageAdd from '@iconify-icons/fluent/image-add-24-filled';
import library from '@iconify-icons/fluent/library-24-filled';
import person from '@iconify-icons/fluent/person-24-filled';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createStylesHook,
  EdgeFade,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useBottomInset,
  useBottomPadding,
  useTheme,
} from '@/design-system';
import { useReviewSchedule } from '@/hooks/useProgress';

const tabIcons = {
  Preview: bookOpen,
  Review: arrowRepeatAll,
  Stories: library,
  NewImages: imageAdd,
  Me: person,
};

const MAX_BADGE_COUNT = 99;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const bottom = useBottomInset();
  const bottomPadding = useBottomPadding();
  const dueCardCount = useReviewSchedule().dueEntries.length;

  return (
    <>
      <EdgeFade edge="bottom" color={colors.background} height={bottomPadding} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof typeof tabIcons;
          const isSelected = index === state.index;
          const color = isSelected ? colors.onAccent : colors.onToolbarSecondary;
          const badgeCount = name === 'Review' ? dueCardCount : 0;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(route.name);
              }}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <View>
                <Icon source={tabIcons[name]} color={color} />
                {badgeCount > 0 && (
                  <View style={styles.badge}>
                    <Text variant="caption" color="onDanger" maxFontSizeMultiplier={1}>
                      {Math.min(badgeCount, MAX_BADGE_COUNT)}
                    </Text>
                  </View>
                )}
              </View>
              <Text
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                style={[styles.label, { color }]}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: 6,
    borderRadius: radii.full,
    backgroundColor: colors.toolbarBackground,
    boxShadow: floatingShadow,
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.full,
  },
  selectedTab: { paddingHorizontal: spacing.sm, backgroundColor: colors.accent },
  label: { fontSize: 11, lineHeight: 14 },
  badge: {
    position: 'absolute',
    top: -6,
    left: 15,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
}));
