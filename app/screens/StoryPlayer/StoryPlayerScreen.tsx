import arrowClockwise from '@iconify-icons/fluent/arrow-clockwise-24-filled';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Page } from '@/design-system';
import { useStory } from '@/hooks/useStory';
import { useSubscriptionGate } from '@/hooks/useSubscriptionGate';
import { useSettingsStore } from '@/stores/settings';

import { StoryPlaceholder } from './StoryPlaceholder';
import { StoryPlayer } from './StoryPlayer';

export function StoryPlayerScreen({ route }: StaticScreenProps<{ storyId: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openPaywall } = useSubscriptionGate();
  const voice = useSettingsStore((settings) => settings.voice);
  const { story, error, retry } = useStory(route.params.storyId);

  if (!story || (error && !story.narrations[voice])) {
    return <StoryPlaceholder title={story?.title} error={error} onRetry={retry} />;
  }
  if (story.narrations[voice] || story.mediaStatus === 'pending') {
    return <StoryPlayer key={story.id} story={story} />;
  }
  return (
    <Page title={story.title} onBack={navigation.goBack}>
      {story.mediaStatus === 'locked' ? (
        <EmptyState title={t('stories.player.locked')} message={t('stories.player.lockedHelp')}>
          <Button label={t('stories.player.unlock')} onPress={() => openPaywall(retry)} />
        </EmptyState>
      ) : (
        <EmptyState
          pose="puzzled"
          title={t('stories.player.failed')}
          message={t('common.errorHelp')}
        >
          <Button label={t('common.retry')} icon={arrowClockwise} onPress={retry} />
        </EmptyState>
      )}
    </Page>
  );
}
