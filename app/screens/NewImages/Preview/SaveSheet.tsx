import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CreatedImageSet, ImageSet } from '@/api/generated';
import { ErrorText } from '@/components/ErrorText';
import { ProgressBar, Sheet, spacing, Text } from '@/design-system';

import { DeviceOnlyNote } from '../DeviceOnlyNote';
import { TitleForm } from '../TitleForm';
import { useDateFormatter } from '../useDateFormatter';
import { useDraftSaving } from './useDraftSaving';

const ERROR_KEYS = {
  offline: 'common.offline',
  diskFull: 'common.storageFailed',
  audioFailed: 'imageSets.save.audioFailed',
  error: 'common.error',
} as const;

interface SaveSheetProps {
  isOpen: boolean;
  imageSet: ImageSet;
  credentials: CreatedImageSet;
  onClose: () => void;
}

export function SaveSheet({ isOpen, imageSet, credentials, onClose }: SaveSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { state, fraction, startSaving, cancelSaving } = useDraftSaving(credentials);
  const isSaving = state === 'preparing' || state === 'downloading';

  function closeSheet(): void {
    cancelSaving();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t('imageSets.save.title')} onClose={closeSheet}>
      <TitleForm
        initialTitle={
          imageSet.title ??
          t('imageSets.save.defaultName', { date: formatDate(imageSet.createdAt) })
        }
        isSaving={isSaving}
        onSubmit={startSaving}
      >
        {isSaving ? (
          <View style={styles.progress}>
            <ProgressBar value={fraction} total={1} label={t('imageSets.generation.progress')} />
            <Text variant="secondary" color="textSecondary" align="center" aria-live="polite">
              {t(`imageSets.save.${state}`)}
            </Text>
          </View>
        ) : (
          <>
            <DeviceOnlyNote />
            <ErrorText message={state === 'idle' ? null : t(ERROR_KEYS[state])} />
          </>
        )}
      </TitleForm>
    </Sheet>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.sm } });
