import camera from '@iconify-icons/fluent/camera-24-filled';
import imageMultiple from '@iconify-icons/fluent/image-multiple-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, spacing } from '@/design-system';

import type { PhotoSource } from './usePhotoSelection';

interface PhotoSourceButtonsProps {
  isDisabled?: boolean;
  onSelect: (source: PhotoSource) => void;
}

export function PhotoSourceButtons({ isDisabled, onSelect }: PhotoSourceButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <Button
        label={t('imageSets.photos.take')}
        icon={camera}
        isDisabled={isDisabled}
        onPress={() => onSelect('camera')}
      />
      <Button
        label={t('imageSets.photos.choose')}
        icon={imageMultiple}
        variant="neutral"
        isDisabled={isDisabled}
        onPress={() => onSelect('library')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });
