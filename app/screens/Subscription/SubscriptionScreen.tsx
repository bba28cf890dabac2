import creditCard from '@iconify-icons/fluent-emoji-flat/credit-card';
import crown from '@iconify-icons/fluent-emoji-flat/crown';
import glowingStar from '@iconify-icons/fluent-emoji-flat/glowing-star';
import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-done';
import wrappedGift from '@iconify-icons/fluent-emoji-flat/wrapped-gift';
import arrowClockwise from '@iconify-icons/fluent/arrow-clockwise-24-filled';
import open from '@iconify-icons/fluent/open-24-filled';
import wallet from '@iconify-icons/fluent/wallet-24-filled';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { Subscription, SubscriptionStatus } from '@/api/generated';
import { subscriptionQuery } from '@/api/subscription';
import { QueryState } from '@/components/QueryState';
import {
  Button,
  Card,
  Icon,
  ListRow,
  ListSkeleton,
  Page,
  Section,
  Skeleton,
  spacing,
  Text,
  Tile,
  useTheme,
  type IconSource,
  type TintName,
} from '@/design-system';
import { grantsAccess } from '@/domain/subscription';
import { useExternalLink } from '@/hooks/useExternalLink';
import { useServices } from '@/services';

import { Benefits } from './PaywallOffer';
import { PurchaseNoticeBanner, PurchaseProgress } from './PurchaseFeedback';
import { useProducts, usePurchaseFlow } from './useBilling';
import { useSubscriptionSummary } from './useSubscriptionSummary';

const statusStyles: Record<SubscriptionStatus, { image: IconSource; tint: TintName }> = {
  none: { image: glowingStar, tint: 'purple' },
  trial: { image: wrappedGift, tint: 'blue' },
  active: { image: crown, tint: 'green' },
  grace: { image: creditCard, tint: 'coral' },
  expired: { image: hourglass, tint: 'yellow' },
};

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { billing } = useServices();
  const openLink = useExternalLink();
  const query = useQuery({ ...subscriptionQuery, refetchOnMount: 'always' });
  const { state, restore } = usePurchaseFlow();
  const skeleton = (
    <>
      <Skeleton height={180} />
      <ListSkeleton rowCount={2} />
    </>
  );

  return (
    <Page
      title={t('subscription.title')}
      onBack={navigation.goBack}
      footer={
        state.step === 'idle' && state.notice && <PurchaseNoticeBanner notice={state.notice} />
      }
    >
      {state.step === 'idle' ? (
        <QueryState query={query} skeleton={skeleton}>
          {(subscription) => (
            <>
              <StatusCard subscription={subscription} />
              <Benefits />
              <Card isFlush>
                <ListRow
                  title={t('subscription.restorePurchase')}
                  subtitle={t('subscription.restoreHelp')}
                  leading={<Tile icon={arrowClockwise} tint="blue" />}
                  onPress={restore}
                />
                <ListRow
                  title={t('subscription.manage')}
                  subtitle={t('subscription.manageHelp')}
                  leading={<Tile icon={wallet} tint="yellow" />}
                  trailing={<Icon source={open} size={20} color={colors.textSecondary} />}
                  onPress={() => openLink(billing.managementUrl)}
                />
              </Card>
              <Section title={t('subscription.cancelling.title')}>
                <Text color="textSecondary">
                  {t(
                    Platform.OS === 'ios'
                      ? 'subscription.cancelling.ios'
                      : 'subscription.cancelling.android',
                  )}
                </Text>
                <Text color="textSecondary">{t('subscription.cancelling.terms')}</Text>
              </Section>
            </>
          )}
        </QueryState>
      ) : (
        <PurchaseProgress state={state} />
      )}
    </Page>
  );
}

function StatusCard({ subscription }: { subscription: Subscription }): ReactNode {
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
