import lock from '@iconify-icons/fluent/lock-closed-24-filled';
import star from '@iconify-icons/fluent/star-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubscription } from '@/api/subscription';
import { Card, Icon, ListRow, Page, Tile } from '@/design-system';
import { useActiveChild } from '@/hooks/useActiveChild';
import { useParentCheck } from '@/hooks/useParentCheck';

import { useSubscriptionSummary } from '../Subscription/useSubscriptionSummary';

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAfterParentCheck = useParentCheck();
  const subscriptionSummary = useSubscriptionSummary(useSubscription().data);
  return (
    <Page title={useActiveChild()?.nickname}>
      <Card isFlush>
        <ListRow
          title={t('subscription.title')}
          subtitle={subscriptionSummary}
          leading={<Tile icon={star} tint="yellow" />}
          trailing={<Icon source={lock} size={20} />}
          onPress={() => runAfterParentCheck(() => navigation.navigate('Subscription'))}
        />
      </Card>
    </Page>
  );
}
