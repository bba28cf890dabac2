import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isOfflineError } from '@/api/errors';
import { Button, spacing, Text } from '@/design-system';

interface NextPageStateProps {
  query: UseInfiniteQueryResult;
  skeleton: ReactNode;
}

/** The end of a paged list: its next page loading, or a retry after that page failed. */
export function NextPageState({ query, skeleton }: NextPageStateProps): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  if (!query.isError || query.isFetching) return skeleton;
  return (
    <View style={styles.failure}>
      <Text role="alert" color="textSecondary" align="center">
        {t(isOfflineError(query.error) ? 'stories.moreOffline' : 'stories.moreFailed')}
      </Text>
      <Button
        label={t('common.retry')}
        variant="neutral"
        isCompact
        onPress={() => query.fetchNextPage()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
