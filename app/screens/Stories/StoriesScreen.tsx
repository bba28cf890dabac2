import search from '@iconify-icons/fluent/search-24-filled';
import weatherMoon from '@iconify-icons/fluent/weather-moon-24-filled';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoryLevel } from '@/api/generated';
import { useStoryBooks } from '@/api/stories';
import { QueryState } from '@/components/QueryState';
import { IconButton, Page, Skeleton } from '@/design-system';
import { useBedtimeStore } from '@/stores/bedtime/store';

import { useStartBedtime } from '../Bedtime/useStartBedtime';
import { BookShelfSkeleton, BookShelves } from './BookShelves';
import { countStories, LevelFilter, NoStories } from './levels';
import { NextPageState } from './NextPageState';
import { ContinueReadingSection, DownloadedSection } from './PersonalSections';
import { TodaysPickCard } from './TodaysPickCard';
import { useTodaysPick } from './useTodaysPick';

export function StoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const booksQuery = useStoryBooks();
  const pick = useTodaysPick();
  const startBedtime = useStartBedtime();
  const isBedtimeActive = useBedtimeStore(({ session }) => session !== null);
  const [level, setLevel] = useState<StoryLevel>();

  function openBedtime(): void {
    if (isBedtimeActive) navigation.navigate('Bedtime');
    else if (pick.story) startBedtime(pick.story);
  }

  function refetchAll(): void {
    void booksQuery.refetch();
    void pick.refetch();
  }

  const actions = (
    <>
      <IconButton
        icon={search}
        label={t('stories.search.title')}
        onPress={() => navigation.navigate('StorySearch')}
      />
      <IconButton
        icon={weatherMoon}
        label={t('stories.bedtime.title')}
        isDisabled={!isBedtimeActive && !pick.story}
        onPress={openBedtime}
      />
    </>
  );

  return (
    <Page title={t('stories.title')} actions={actions}>
      {pick.story && <TodaysPickCard story={pick.story} />}
      {pick.isLoading && <Skeleton height={300} />}
      <ContinueReadingSection />
      <DownloadedSection />
      <QueryState query={{ ...booksQuery, refetch: refetchAll }} skeleton={<BookShelfSkeleton />}>
        {(allBooks) => {
          const books = allBooks.filter((book) => countStories(book, level) > 0);
          return (
            <>
              {allBooks.length > 0 && <LevelFilter level={level} onChange={setLevel} />}
              {books.length === 0 && !booksQuery.hasNextPage && (
                <NoStories level={level} onChange={setLevel} />
              )}
              <BookShelves books={books} level={level} />
              <NextPageState query={booksQuery} skeleton={<BookShelfSkeleton />} />
            </>
          );
        }}
      </QueryState>
    </Page>
  );
}
