import checkmarkCircle from '@iconify-icons/fluent/checkmark-circle-24-filled';
import circle from '@iconify-icons/fluent/circle-24-regular';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  createStylesHook,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '@/design-system';
import type { BillingProduct } from '@/services/account/billing';

interface ProductOptionProps {
  product: BillingProduct;
  isSelected: boolean;
  onSelect: () => void;
}

export function ProductOption({ product, isSelected, onSelect }: ProductOptionProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon
        source={isSelected ? checkmarkCircle : circle}
        color={isSelected ? colors.accentForeground : colors.waveformInactive}
      />
      <View style={styles.description}>
        <View style={styles.title}>
          <Text variant="row">{t(`subscription.periods.${product.period}`)}</Text>
          {product.period === 'year' && (
            <Badge label={t('subscription.paywall.bestValue')} tint="yellow" />
          )}
        </View>
        {product.monthlyPrice !== null && (
          <Text variant="secondary" color="textSecondary">
            {t('subscription.paywall.monthlyEquivalent', { price: product.monthlyPrice })}
          </Text>
        )}
      </View>
      <Text variant="heading">{product.price}</Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.accent },
  description: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
