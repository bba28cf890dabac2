import openBook from '@iconify-icons/fluent-emoji-flat/open-book';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeTile } from '@/components/HomeTile';

import { useLocalizedTitle } from './useLocalizedTitle';
import { useOpenStory } from './useOpenStory';
import { useTodaysPick } from './useTodaysPick';

/** Home's link to the story of the day. Without a pick it leads to the Stories tab. */
export function TodayStoryTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localizeTitle = useLocalizedTitle();
  const openStory = useOpenStory();
  const { story } = useTodaysPick();
  return (
    <HomeTile
      tint="green"
      emoji={openBook}
      title={t('stories.todaysStory')}
      subtitle={story ? localizeTitle(story.title, story.translation) : t('stories.chooseStory')}
      onPress={() =>
        story ? openStory(story.id) : navigation.navigate('Tabs', { screen: 'Stories' })
      }
    />
  );
}
