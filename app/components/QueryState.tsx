import arrowClockwise from '@iconify-icons/fluent/arrow-clockwise-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isOfflineError } from '@/api/errors';
import { Button, EmptyState, ListSkeleton } from '@/design-system';
import { useSessionStore } from '@/stores/session';

/** The offline or error state of a screen whose request failed. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOffline = isOfflineError(error);
  const canOpenDownloads = useSessionStore(({ childId }) => childId !== null);
  return (
    <EmptyState
      pose={isOffline ? 'offline' : 'puzzled'}
      title={t(isOffline ? 'common.offline' : 'common.error')}
      message={t(isOffline && canOpenDownloads ? 'common.offlineHelp' : 'common.errorHelp')}
    >
      <Button label={t('common.retry')} icon={arrowClockwise} onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached or fresh, and otherwise its loading, offline or error state. */
export function QueryState<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return skeleton;
}
