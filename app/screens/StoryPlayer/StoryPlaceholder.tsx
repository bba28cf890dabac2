import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getErrorStatus } from '@/api/errors';
import { ErrorState } from '@/components/QueryState';
import { Button, EmptyState, Page, radii, Skeleton, spacing } from '@/design-system';

interface StoryPlaceholderProps {
  title?: string;
  error: unknown;
  onRetry: () => void;
}

/** The page of a story that is loading or could not be loaded. */
export function StoryPlaceholder({ title, error, onRetry }: StoryPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stageHeight = ((useWindowDimensions().width - 2 * spacing.lg) * 9) / 16;

  function renderContent(): ReactNode {
    if (getErrorStatus(error) === 404) {
      return (
        <EmptyState
          pose="puzzled"
          title={t('stories.player.removed')}
          message={t('stories.player.removedHelp')}
        >
          <Button label={t('stories.steps.moreStories')} onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    if (error) return <ErrorState error={error} onRetry={onRetry} />;
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
        <Skeleton width="100%" height={stageHeight} />
        <Skeleton width="75%" height={26} />
        <Skeleton width="40%" height={16} />
        <Skeleton width="100%" height={8} />
        <Skeleton width={68} height={68} radius={radii.full} />
        <Skeleton width="100%" height={124} />
      </View>
    );
  }

  return (
    <Page title={title} onBack={navigation.goBack}>
      {renderContent()}
    </Page>
  );
}

const styles = StyleSheet.create({ skeleton: { alignItems: 'center', gap: spacing.lg } });
