import weatherMoon from '@iconify-icons/fluent/weather-moon-24-filled';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StoryBook, StoryLevel, StorySummary } from '@/api/generated';
import { useStoryBooks, useStoryList } from '@/api/stories';
import { Button, Page, spacing, Text } from '@/design-system';

import { useMiniPlayer } from '../Bedtime/MiniPlayer';
import { useStartBedtime } from '../Bedtime/useStartBedtime';
import { BookCover } from './BookCover';
import { LevelFilter, NoStories } from './levels';
import { StoryList } from './StoryList';
import { useLocalizedTitle } from './useLocalizedTitle';

type StoryBookProps = StaticScreenProps<{ bookId: string; level?: StoryLevel }>;

export function StoryBookScreen({ route: { params } }: StoryBookProps): ReactNode {
  const navigation = useNavigation();
  const localizeTitle = useLocalizedTitle();
  const [level, setLevel] = useState(params.level);
  const book = useStoryBooks().data?.find(({ id }) => id === params.bookId);
  const storiesQuery = useStoryList({ bookId: params.bookId, level });

  return (
    <Page
      title={book && localizeTitle(book.collectionTitle, book.collectionTranslation)}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={useMiniPlayer()}
    >
      <StoryList
        query={storiesQuery}
        header={
          <View style={styles.header}>
            {book && <BookSummary book={book} firstStory={storiesQuery.data?.[0]} />}
            <LevelFilter level={level} onChange={setLevel} />
          </View>
        }
        emptyState={<NoStories level={level} onChange={setLevel} />}
      />
    </Page>
  );
}

interface BookSummaryProps {
  book: StoryBook;
  firstStory: StorySummary | undefined;
}

function BookSummary({ book, firstStory }: BookSummaryProps): ReactNode {
  const { t } = useTranslation();
  const localizeTitle = useLocalizedTitle();
  const startBedtime = useStartBedtime();
  return (
    <View style={styles.summary}>
      <BookCover book={book} width={108} />
      <View style={styles.details}>
        <Text variant="section" role="heading" maxFontSizeMultiplier={1}>
          {localizeTitle(book.title, book.translation)}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('stories.storyCount', { count: book.storyCount })}
        </Text>
        <Button
          label={t('stories.bedtime.listen')}
          icon={weatherMoon}
          variant="recording"
          isCompact
          isDisabled={!firstStory}
          onPress={() => firstStory && startBedtime(firstStory)}
          style={styles.bedtimeButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingVertical: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  details: { flex: 1, gap: 2 },
  bedtimeButton: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.md },
});
