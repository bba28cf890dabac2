import arrowClockwise from '@iconify-icons/fluent/arrow-clockwise-24-filled';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Page } from '@/design-system';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <EmptyState pose="puzzled" title={t('common.error')} message={t('common.crashHelp')}>
        <Button label={t('common.retry')} icon={arrowClockwise} onPress={resetErrorBoundary} />
      </EmptyState>
    </Page>
  );
}
