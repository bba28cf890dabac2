import arrowLeft from '@iconify-icons/fluent/arrow-left-24-filled';
import arrowRight from '@iconify-icons/fluent/arrow-right-24-filled';
import checkmark from '@iconify-icons/fluent/checkmark-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Sheet, spacing } from '@/design-system';

import { LocalPhoto } from './LocalPhoto';

const PHOTO_HEIGHT_RATIO = 0.42;

interface PhotoOrderSheetProps {
  isOpen: boolean;
  photos: string[];
  fileName: string;
  onMove: (offset: number) => void;
  onClose: () => void;
}

export function PhotoOrderSheet({
  photos,
  fileName,
  onMove,
  ...sheetProps
}: PhotoOrderSheetProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const index = photos.indexOf(fileName);
  return (
    <Sheet title={t('imageSets.pageNumber', { number: index + 1 })} {...sheetProps}>
      <LocalPhoto
        fileName={fileName}
        contentFit="contain"
        style={{ height: height * PHOTO_HEIGHT_RATIO }}
      />
      <View style={styles.row}>
        <Button
          label={t('imageSets.photos.moveEarlier')}
          icon={arrowLeft}
          variant="neutral"
          isDisabled={index === 0}
          onPress={() => onMove(-1)}
          style={styles.button}
        />
        <Button
          label={t('imageSets.photos.moveLater')}
          icon={arrowRight}
          variant="neutral"
          isDisabled={index === photos.length - 1}
          onPress={() => onMove(1)}
          style={styles.button}
        />
      </View>
      <Button label={t('common.done')} icon={checkmark} onPress={sheetProps.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
