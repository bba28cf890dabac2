import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StoryLevel } from '@/api/generated';
import { useStoryList } from '@/api/stories';
import { Button, EmptyState, Page, spacing, TextField } from '@/design-system';

import { useMiniPlayer } from '../Bedtime/MiniPlayer';
import { LevelFilter, NoStories } from './levels';
import { StoryList } from './StoryList';

const DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 100;

/** Lists the whole library until the child types a title. */
export function StorySearchScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [search, setSearch] = useState<string>();
  const [level, setLevel] = useState<StoryLevel>();
  const storiesQuery = useStoryList({ search, level });

  useEffect(() => {
    const timer = setTimeout(() => setSearch(text.trim() || undefined), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const emptyState =
    search && !level ? (
      <EmptyState
        pose="puzzled"
        title={t('stories.search.empty')}
        message={t('stories.search.emptyHelp')}
      >
        <Button label={t('stories.search.clear')} variant="neutral" onPress={() => setText('')} />
      </EmptyState>
    ) : (
      <NoStories level={level} onChange={setLevel} />
    );

  return (
    <Page
      title={t('stories.search.title')}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={useMiniPlayer()}
    >
      <View style={styles.field}>
        <TextField
          label={t('stories.search.field')}
          value={text}
          onChangeText={setText}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus
          autoCapitalize="none"
          clearButtonMode="while-editing"
          returnKeyType="search"
        />
      </View>
      <StoryList
        // A new search starts at the top of the list.
        key={search}
        query={storiesQuery}
        header={
          <View style={styles.filter}>
            <LevelFilter level={level} onChange={setLevel} />
          </View>
        }
        emptyState={emptyState}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  filter: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
