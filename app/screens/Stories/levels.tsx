import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoryBook, StoryLevel } from '@/api/generated';
import { Badge, Button, ChipGroup, EmptyState } from '@/design-system';

const LEVEL_TINTS = { short: 'green', medium: 'blue', long: 'purple' } as const;
const FILTER_VALUES = [undefined, 'short', 'medium', 'long'] as const;

export function countStories(book: StoryBook, level: StoryLevel | undefined): number {
  return level ? book.levelCounts[level] : book.storyCount;
}

export function LevelBadge({ level }: { level: StoryLevel }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`stories.level.${level}`)} tint={LEVEL_TINTS[level]} />;
}

interface LevelFilterProps {
  /** Undefined selects all levels. */
  level: StoryLevel | undefined;
  onChange: (level: StoryLevel | undefined) => void;
}

export function LevelFilter({ level, onChange }: LevelFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup
      label={t('stories.level.label')}
      options={FILTER_VALUES.map((value) => ({
        value,
        label: t(`stories.level.${value ?? 'all'}`),
      }))}
      value={level}
      onChange={onChange}
    />
  );
}

/** The empty state of a list, which offers to clear the level filter if that is the cause. */
export function NoStories({ level, onChange }: LevelFilterProps): ReactNode {
  const { t } = useTranslation();
  if (level === undefined) {
    return (
      <EmptyState title={t('stories.empty.library')} message={t('stories.empty.libraryHelp')} />
    );
  }
  return (
    <EmptyState
      pose="puzzled"
      title={t('stories.empty.level')}
      message={t('stories.empty.levelHelp')}
    >
      <Button label={t('stories.empty.showAll')} onPress={() => onChange(undefined)} />
    </EmptyState>
  );
}
