import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { ImageSet } from '@/api/generated';
import { createStylesHook, radii, sizes, spacing, Text, Touchable } from '@/design-system';

interface PageTabsProps {
  imageSet: ImageSet;
  selectedIndex: number;
  onSelect: (pageIndex: number) => void;
}

export function PageTabs({ imageSet, selectedIndex, onSelect }: PageTabsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {imageSet.pages.map((_, pageIndex) => {
        const isSelected = pageIndex === selectedIndex;
        const cards = imageSet.cards.filter((card) => card.pageIndex === pageIndex);
        const uncertainCount = cards.filter((card) => card.isUncertain).length;
        const detailColor = uncertainCount > 0 ? 'dangerText' : 'textSecondary';
        return (
          <Touchable
            key={pageIndex}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(pageIndex)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text variant="row" color={isSelected ? 'onAccent' : 'textPrimary'}>
              {t('imageSets.pageNumber', { number: pageIndex + 1 })}
            </Text>
            <Text variant="caption" color={isSelected ? 'onAccent' : detailColor}>
              {uncertainCount > 0
                ? t('imageSets.preview.uncertainCount', { count: uncertainCount })
                : t('imageSets.cardCount', { count: cards.length })}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tab: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  selectedTab: { backgroundColor: colors.accent },
}));
