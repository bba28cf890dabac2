import arrowDownload from '@iconify-icons/fluent/arrow-download-24-filled';
import mic from '@iconify-icons/fluent/mic-24-filled';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ConfirmSheet, ListRow, Tile } from '@/design-system';
import { formatByteSize } from '@/domain/byteSize';
import { useDownloadStorage } from '@/hooks/useDownload';
import { useParentCheck } from '@/hooks/useParentCheck';
import { useServices } from '@/services';
import { deleteRecordingFiles } from '@/stores/recordings';
import { useSessionStore } from '@/stores/session';
import { getAccountKeyPrefix } from '@/stores/storageScope';

export function StorageSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recordingFiles } = useServices();
  const runAfterParentCheck = useParentCheck();
  const downloads = useDownloadStorage();
  const [recordingBytes, setRecordingBytes] = useState(() => recordingFiles.getTotalSizeBytes());
  const [isConfirming, setIsConfirming] = useState(false);
  const clearing = useMutation({
    mutationFn: async () => {
      const { accountId } = useSessionStore.getState();
      if (accountId) await deleteRecordingFiles(getAccountKeyPrefix(accountId), recordingFiles);
      setRecordingBytes(recordingFiles.getTotalSizeBytes());
      setIsConfirming(false);
    },
  });

  return (
    <Card isFlush>
      <ListRow
        title={t('me.settings.storage.downloads')}
        subtitle={formatByteSize(downloads.sizeBytes)}
        leading={<Tile icon={arrowDownload} tint="blue" />}
        onPress={() => navigation.navigate('Downloads')}
      />
      <ListRow
        title={t('me.settings.storage.recordings')}
        subtitle={formatByteSize(recordingBytes)}
        leading={<Tile icon={mic} tint="purple" />}
        trailing={
          <Button
            label={t('me.settings.storage.clear')}
            variant="neutral"
            isCompact
            isDisabled={recordingBytes === 0}
            onPress={() => runAfterParentCheck(() => setIsConfirming(true))}
          />
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('me.settings.storage.clearTitle')}
        message={t('me.settings.storage.clearMessage')}
        confirmLabel={t('me.settings.storage.clearConfirm')}
        isDestructive
        isLoading={clearing.isPending}
        error={clearing.isError ? t('common.error') : undefined}
        onConfirm={clearing.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
