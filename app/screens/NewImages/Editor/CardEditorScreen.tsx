import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useImageSet } from '@/api/imageSets';
import { ListSkeleton, Page } from '@/design-system';
import { useDraftStore } from '@/stores/imageSets/draft';

import { CardEditor, type CardPosition } from './CardEditor';

export function CardEditorScreen({ route }: StaticScreenProps<CardPosition>): ReactNode {
  const navigation = useNavigation();
  const credentials = useDraftStore((draft) => draft.credentials);
  const { imageSet } = useImageSet(credentials);
  if (credentials && imageSet) {
    return <CardEditor imageSet={imageSet} credentials={credentials} {...route.params} />;
  }
  return (
    <Page onBack={navigation.goBack}>
      <ListSkeleton />
    </Page>
  );
}
