import arrowClockwise from '@iconify-icons/fluent/arrow-clockwise-24-filled';
import open from '@iconify-icons/fluent/open-24-filled';
import wallet from '@iconify-icons/fluent/wallet-24-filled';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { subscriptionQuery } from '@/api/subscription';
import { QueryState } from '@/components/QueryState';
import {
  Card,
  Icon,
  ListRow,
  ListSkeleton,
  Page,
  Section,
  Skeleton,
  Text,
  Tile,
  useTheme,
} from '@/design-system';
import { useExternalLink } from '@/hooks/useExternalLink';
import { useServices } from '@/services';

import { Benefits } from './PaywallOffer';
import { PurchaseNoticeBanner, PurchaseProgress } from './PurchaseFeedback';
import { StatusCard } from './StatusCard';
import { usePurchaseFlow } from './useBilling';

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { billing } = useServices();
  const openLink = useExternalLink();
  const query = useQuery({ ...subscriptionQuery, refetchOnMount: 'always' });
  const { state, restore } = usePurchaseFlow();
  const openStore = () => openLink(billing.managementUrl);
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
              <StatusCard subscription={subscription} onOpenStore={openStore} />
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
                  onPress={openStore}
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
