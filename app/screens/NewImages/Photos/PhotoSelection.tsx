import sparkle from '@iconify-icons/fluent/sparkle-24-filled';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Sheet, spacing, Text } from '@/design-system';
import { MAX_PHOTO_COUNT } from '@/domain/imageSets/generation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSubscriptionGate } from '@/hooks/useSubscriptionGate';
import { useServices } from '@/services';
import { startUpload } from '@/stores/imageSets/generation';

import { PagesIllustration } from './PagesIllustration';
import { PhotoGrid } from './PhotoGrid';
import { PhotoNoticeBanner } from './PhotoNoticeBanner';
import { PhotoOrderSheet } from './PhotoOrderSheet';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import { usePhotoSelection, type PhotoSource } from './usePhotoSelection';

export function PhotoSelection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const isOnline = useIsOnline();
  const { runWithAccess } = useSubscriptionGate();
  const selection = usePhotoSelection();
  const { photos, pendingCount, isPicking, notice } = selection;
  const [openSheet, setOpenSheet] = useState<'source' | 'order' | null>(null);
  const [openedPhoto, setOpenedPhoto] = useState('');
  // iOS presents the system picker only once the sheet has left the screen.
  const chosenSource = useRef<PhotoSource | null>(null);

  function openChosenSource(): void {
    if (chosenSource.current) void selection.addPhotos(chosenSource.current);
    chosenSource.current = null;
  }

  function generateCards(): void {
    if (!isOnline) return selection.setNotice('offline');
    runWithAccess(() => {
      void startUpload(services);
      navigation.navigate('ImageSetDraft');
    });
  }

  const isNoticeCurrent = notice !== null && !(notice === 'offline' && isOnline);
  const banner = isNoticeCurrent && <PhotoNoticeBanner notice={notice} />;

  if (photos.length + pendingCount === 0) {
    return (
      <Card>
        <PagesIllustration />
        <View style={styles.introduction}>
          <Text variant="heading" role="heading" align="center">
            {t('imageSets.photos.emptyTitle')}
          </Text>
          <Text variant="secondary" color="textSecondary" align="center">
            {t('imageSets.photos.emptyHelp', { max: MAX_PHOTO_COUNT })}
          </Text>
        </View>
        {banner}
        <PhotoSourceButtons isDisabled={isPicking} onSelect={selection.addPhotos} />
      </Card>
    );
  }

  return (
    <Card>
      <View style={styles.header}>
        <Text variant="row" role="heading">
          {t('imageSets.photos.title')}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('imageSets.photos.count', { count: photos.length, max: MAX_PHOTO_COUNT })}
        </Text>
      </View>
      <PhotoGrid
        photos={photos}
        pendingCount={pendingCount}
        onOpen={(fileName) => {
          setOpenedPhoto(fileName);
          setOpenSheet('order');
        }}
        onRemove={selection.removePhoto}
        onAdd={() => (selection.isFull ? selection.reportLimit() : setOpenSheet('source'))}
      />
      {photos.length > 1 && !banner && (
        <Text variant="secondary" color="textSecondary">
          {t('imageSets.photos.reorderHint')}
        </Text>
      )}
      {banner}
      <Button
        label={t('imageSets.photos.generate')}
        icon={sparkle}
        isDisabled={isPicking || pendingCount > 0}
        onPress={generateCards}
      />
      <Sheet
        isOpen={openSheet === 'source'}
        title={t('imageSets.photos.add')}
        onClose={() => setOpenSheet(null)}
        onHidden={openChosenSource}
      >
        <PhotoSourceButtons
          onSelect={(source) => {
            chosenSource.current = source;
            setOpenSheet(null);
          }}
        />
      </Sheet>
      <PhotoOrderSheet
        isOpen={openSheet === 'order'}
        photos={photos}
        fileName={openedPhoto}
        onMove={(offset) => selection.movePhoto(openedPhoto, offset)}
        onClose={() => setOpenSheet(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
