import arrowClockwise from '@iconify-icons/fluent/arrow-clockwise-24-filled';
import imageMultiple from '@iconify-icons/fluent/image-multiple-24-filled';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useImageSetRetry } from '@/api/imageSets';
import { ErrorText } from '@/components/ErrorText';
import { Button, EmptyState } from '@/design-system';
import { isRetryable, type GenerationFailure } from '@/domain/imageSets/generation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSubscriptionGate } from '@/hooks/useSubscriptionGate';
import { useServices } from '@/services';
import { useDraftStore } from '@/stores/imageSets/draft';
import { startUpload } from '@/stores/imageSets/generation';

interface GenerationFailureViewProps {
  failure: GenerationFailure;
  onChangePhotos: () => void;
}

export function GenerationFailureView({
  failure,
  onChangePhotos,
}: GenerationFailureViewProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const getErrorMessage = useErrorMessage();
  const { openPaywall } = useSubscriptionGate();
  const retry = useImageSetRetry(() => useDraftStore.setState({ startedAt: Date.now() }));
  const canRetry = isRetryable(failure);

  function retryGeneration(): void {
    const { credentials } = useDraftStore.getState();
    if (credentials === null || failure === 'expired') return void startUpload(services);
    retry.mutate(credentials);
  }

  const requestAccess = useEffectEvent(() => openPaywall(retryGeneration));
  useEffect(() => {
    if (failure === 'subscription') requestAccess();
  }, [failure]);

  return (
    <EmptyState
      pose={failure === 'offline' ? 'offline' : 'puzzled'}
      title={t(`imageSets.failures.${failure}.title`)}
      message={t(`imageSets.failures.${failure}.help`)}
    >
      <ErrorText
        message={retry.error && failure !== 'offline' ? getErrorMessage(retry.error) : null}
      />
      {canRetry && (
        <Button
          label={t('common.retry')}
          icon={arrowClockwise}
          isLoading={retry.isPending}
          onPress={
            failure === 'subscription' ? () => openPaywall(retryGeneration) : retryGeneration
          }
        />
      )}
      <Button
        label={t('imageSets.generation.changePhotos')}
        icon={imageMultiple}
        variant={canRetry ? 'neutral' : 'primary'}
        onPress={onChangePhotos}
      />
    </EmptyState>
  );
}
