import micOff from '@iconify-icons/fluent/mic-off-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/design-system';

/** Explains why the denied microphone is needed, and opens the system's settings. */
export function MicrophoneBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      icon={micOff}
      tint="coral"
      title={t('practice.microphone.title')}
      message={t('practice.microphone.message')}
      action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
    />
  );
}
