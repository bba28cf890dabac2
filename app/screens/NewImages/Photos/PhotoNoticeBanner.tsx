import cameraOff from '@iconify-icons/fluent/camera-off-24-filled';
import imageOff from '@iconify-icons/fluent/image-off-24-filled';
import wifiOff from '@iconify-icons/fluent/wifi-off-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/design-system';

import type { PhotoNotice } from './usePhotoSelection';

const ICONS = {
  unreadable: imageOff,
  cameraDenied: cameraOff,
  offline: wifiOff,
};

export function PhotoNoticeBanner({ notice }: { notice: PhotoNotice }): ReactNode {
  const { t } = useTranslation();
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void Linking.openSettings(),
  };
  return (
    <Banner
      tint="coral"
      icon={ICONS[notice]}
      message={notice === 'offline' ? t('common.offline') : t(`imageSets.photos.${notice}`)}
      action={notice === 'cameraDenied' ? settingsAction : undefined}
    />
  );
}
