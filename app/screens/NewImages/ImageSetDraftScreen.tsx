import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListSkeleton, Page, Skeleton } from '@/design-system';
import { cancelGeneration } from '@/stores/imageSets/generation';

import { GenerationFailureView } from './Generation/GenerationFailureView';
import { GenerationProgress } from './Generation/GenerationProgress';
import { useGeneration } from './Generation/useGeneration';
import { CardSetPreview } from './Preview/CardSetPreview';

/** The set being made: its progress, then its failure or the preview of its cards. */
export function ImageSetDraftScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const generation = useGeneration();

  function returnToPhotos(): void {
    navigation.goBack();
    cancelGeneration();
  }

  switch (generation.status) {
    case 'ready':
      return <CardSetPreview {...generation} onDiscard={returnToPhotos} />;
    case 'failed':
      return (
        <Page title={t('common.tabs.NewImages')} onBack={navigation.goBack}>
          <GenerationFailureView failure={generation.failure} onChangePhotos={returnToPhotos} />
        </Page>
      );
    case 'running':
      return (
        <Page
          title={t('imageSets.generation.title')}
          onBack={navigation.goBack}
          footer={<Button label={t('common.cancel')} variant="neutral" onPress={returnToPhotos} />}
        >
          <GenerationProgress {...generation} />
        </Page>
      );
    case 'loading':
      return (
        <Page title={t('common.tabs.NewImages')} onBack={navigation.goBack}>
          <Skeleton height={200} />
          <ListSkeleton />
        </Page>
      );
  }
}
