import castle from '@iconify-icons/fluent-emoji-flat/castle';
import openBook from '@iconify-icons/fluent-emoji-flat/open-book';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Page, Section, SegmentedControl } from '@/design-system';
import { STORY_STEPS } from '@/domain/stories/steps';
import { useActiveChild } from '@/hooks/useActiveChild';
import { useProgressReport } from '@/hooks/useProgress';

import { Breakdown } from './Breakdown';
import { EmptyCard } from './EmptyCard';
import { LapsedCards } from './LapsedCards';
import { PracticeChart, WEEK_DAY_COUNT } from './PracticeChart';
import { RecordingComparison } from './RecordingComparison';
import { Statistics } from './Statistics';

const STARTED_STAGES = ['preview', 'review', 'consolidate', 'mastered'] as const;

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useActiveChild();
  const report = useProgressReport();
  const [period, setPeriod] = useState<'week' | 'month'>('week');

  return (
    <Page title={t('me.report.title')} subtitle={child?.nickname} onBack={navigation.goBack}>
      <SegmentedControl
        label={t('me.report.period')}
        options={[
          { value: 'week', label: t('me.chart.week') },
          { value: 'month', label: t('me.chart.month') },
        ]}
        value={period}
        onChange={setPeriod}
      />
      <Card>
        <PracticeChart
          title={t('me.report.practiceTime')}
          days={period === 'week' ? report.days.slice(-WEEK_DAY_COUNT) : report.days}
        />
      </Card>
      <Statistics report={report} names={['streak', 'words', 'activeDays']} />
      <Section title={t('me.report.recordings.title')}>
        <RecordingComparison />
      </Section>
      <Section title={t('me.report.lapsed.title')}>
        <LapsedCards entries={report.lapsedEntries} />
      </Section>
      <Section title={t('me.report.lessons.title')}>
        <Breakdown
          empty={<EmptyCard image={openBook} message={t('me.report.lessons.empty')} />}
          rows={STARTED_STAGES.map((stage) => ({
            label: t(`lessons.stage.${stage}`),
            description: t(`me.report.lessons.${stage}`),
            count: report.lessonCountByStage[stage],
          }))}
        />
      </Section>
      <Section title={t('me.report.stories.title')}>
        <Breakdown
          empty={<EmptyCard image={castle} message={t('me.report.stories.empty')} />}
          rows={STORY_STEPS.map((step, index) => ({
            label: t(`me.report.stories.${step}`),
            count: report.stories.filter((story) => story.step === index + 1).length,
          }))}
        />
      </Section>
    </Page>
  );
}
