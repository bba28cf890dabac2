import chat from '@iconify-icons/fluent/chat-24-filled';
import dataTrending from '@iconify-icons/fluent/data-trending-24-filled';
import info from '@iconify-icons/fluent/info-24-filled';
import settings from '@iconify-icons/fluent/settings-24-filled';
import star from '@iconify-icons/fluent/star-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubscription } from '@/api/subscription';
import { GuardedRow } from '@/components/GuardedRow';
import { Card, ListRow, Page, Tile } from '@/design-system';
import { useProgressReport } from '@/hooks/useProgress';

import { PracticeChart, WEEK_DAY_COUNT } from '../Report/PracticeChart';
import { Statistics } from '../Report/Statistics';
import { useSubscriptionSummary } from '../Subscription/useSubscriptionSummary';
import { ProfileHeader } from './ProfileHeader';

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const report = useProgressReport();
  const subscriptionSummary = useSubscriptionSummary(useSubscription().data);
  const openReport = () => navigation.navigate('Report');

  return (
    <Page>
      <ProfileHeader />
      <Card onPress={openReport}>
        <PracticeChart title={t('me.chart.week')} days={report.days.slice(-WEEK_DAY_COUNT)} />
      </Card>
      <Statistics report={report} names={['masteredLessons', 'checkedCards', 'stories']} />
      <Card isFlush>
        <ListRow
          title={t('me.report.title')}
          subtitle={t('me.report.subtitle')}
          leading={<Tile icon={dataTrending} tint="coral" />}
          onPress={openReport}
        />
        <ListRow
          title={t('me.settings.title')}
          subtitle={t('me.settings.subtitle')}
          leading={<Tile icon={settings} tint="blue" />}
          onPress={() => navigation.navigate('Settings')}
        />
        <GuardedRow
          title={t('subscription.title')}
          subtitle={subscriptionSummary}
          leading={<Tile icon={star} tint="yellow" />}
          onPass={() => navigation.navigate('Subscription')}
        />
        <GuardedRow
          title={t('me.feedback.title')}
          leading={<Tile icon={chat} tint="green" />}
          onPass={() => navigation.navigate('Feedback')}
        />
        <GuardedRow
          title={t('me.about.title')}
          leading={<Tile icon={info} tint="purple" />}
          onPass={() => navigation.navigate('About')}
        />
      </Card>
    </Page>
  );
}
