import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CreatedImageSet, ImageSet } from '@/api/generated';
import { ErrorText } from '@/components/ErrorText';
import { ProgressBar, Sheet, spacing, Text } from '@/design-system';
import { useSubscriptionGate } from '@/hooks/useSubscriptionGate';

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
  onOpen: () => void;
  onClose: () => void;
}

export function SaveSheet({
  isOpen,
  imageSet,
  credentials,
  onOpen,
  onClose,
}: SaveSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { state, fraction, startSaving, cancelSaving } = useDraftSaving(credentials);
  const { openPaywall } = useSubscriptionGate();
  const [title, setTitle] = useState<string | null>(null);
  const isAccessRefused = state === 'subscription';
  const isSaving = state === 'preparing' || state === 'downloading';

  function closeSheet(): void {
    cancelSaving();
    onClose();
  }

  function submitTitle(submittedTitle: string): void {
    setTitle(submittedTitle);
    void startSaving(submittedTitle);
  }

  // The sheet is a modal that would cover the Paywall, so it is hidden first.
  function openPaywallIfRefused(): void {
    if (!isAccessRefused || title === null) return;
    closeSheet();
    openPaywall(() => {
      onOpen();
      void startSaving(title);
    });
  }

  return (
    <Sheet
      isOpen={isOpen && !isAccessRefused}
      title={t('imageSets.save.title')}
      onClose={closeSheet}
      onHidden={openPaywallIfRefused}
    >
      <TitleForm
        initialTitle={
          title ??
          imageSet.title ??
          t('imageSets.save.defaultName', { date: formatDate(imageSet.createdAt) })
        }
        isSaving={isSaving}
        onSubmit={submitTitle}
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
            <ErrorText
              message={state === 'idle' || isAccessRefused ? null : t(ERROR_KEYS[state])}
            />
          </>
        )}
      </TitleForm>
    </Sheet>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.sm } });
