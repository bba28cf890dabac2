import creditCard from '@iconify-icons/fluent-emoji-flat/credit-card';
import crown from '@iconify-icons/fluent-emoji-flat/crown';
import glowingStar from '@iconify-icons/fluent-emoji-flat/glowing-star';
import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-done';
import wrappedGift from '@iconify-icons/fluent-emoji-flat/wrapped-gift';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Subscription, SubscriptionStatus } from '@/api/generated';
import {
  Button,
  Card,
  Icon,
  spacing,
  Text,
  useTheme,
  type IconSource,
  type TintName,
} from '@/design-system';
import { grantsAccess } from '@/domain/subscription';

import { useProducts } from './useBilling';
import { useSubscriptionSummary } from './useSubscriptionSummary';

const statusStyles: Record<SubscriptionStatus, { image: IconSource; tint: TintName }> = {
  none: { image: glowingStar, tint: 'purple' },
  trial: { image: wrappedGift, tint: 'blue' },
  active: { image: crown, tint: 'green' },
  grace: { image: creditCard, tint: 'coral' },
  expired: { image: hourglass, tint: 'yellow' },
};

interface StatusCardProps {
  subscription: Subscription;
  onOpenStore: () => void;
}

export function StatusCard({ subscription, onOpenStore }: StatusCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, productId } = subscription;
  const { image, tint } = statusStyles[status];
  const textStyle = { color: useTheme().tints[tint].text };
  const summary = useSubscriptionSummary(subscription);
  const product = useProducts().data?.find(({ id }) => id === productId);
  const hasAccess = grantsAccess(subscription);

  return (
    <Card tint={tint}>
      <View style={styles.status}>
        <Icon source={image} size={40} />
        <Text variant="section" role="heading" style={[styles.title, textStyle]}>
          {t(`subscription.states.${status}.title`)}
        </Text>
      </View>
      <View style={styles.details}>
        <Text variant="row" style={textStyle}>
          {summary}
        </Text>
        <Text variant="secondary" style={textStyle}>
          {t(`subscription.states.${status}.message`)}
        </Text>
      </View>
      {hasAccess && product && (
        <Text variant="label" style={textStyle}>
          {`${t(`subscription.periods.${product.period}`)} · ${t(`subscription.prices.${product.period}`, { price: product.price })}`}
        </Text>
      )}
      {hasAccess && status === 'grace' && (
        <Button label={t('subscription.updatePayment')} variant="inverse" onPress={onOpenStore} />
      )}
      {!hasAccess && (
        <Button
          label={t('subscription.seePlans')}
          variant="inverse"
          onPress={() => navigation.navigate('Paywall', { hasPassedParentCheck: true })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  details: { gap: spacing.xs },
});
