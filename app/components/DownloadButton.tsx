import arrowCircleDown from '@iconify-icons/fluent/arrow-circle-down-24-filled';
import arrowClockwise from '@iconify-icons/fluent/arrow-clockwise-24-filled';
import arrowDownload from '@iconify-icons/fluent/arrow-download-24-filled';
import deleteIcon from '@iconify-icons/fluent/delete-24-filled';
import errorCircle from '@iconify-icons/fluent/error-circle-24-filled';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  IconButton,
  ProgressBar,
  Sheet,
  showToast,
  sizes,
  spacing,
  Text,
  useNeutralColors,
} from '@/design-system';
import { formatByteSize } from '@/domain/byteSize';
import { useDownload } from '@/hooks/useDownload';
import { useDownloadMessage } from '@/hooks/useDownloadMessage';
import { useSubscriptionGate } from '@/hooks/useSubscriptionGate';
import type { DownloadSource } from '@/stores/downloads/store';

import { ProgressRing } from './ProgressRing';

const statusIcons = {
  none: arrowDownload,
  downloading: arrowDownload,
  failed: errorCircle,
  downloaded: arrowCircleDown,
};

/** Starts a download. Once it has started, opens a sheet with its progress, retry and deletion. */
export function DownloadButton({
  source,
}: {
  source: DownloadSource | DownloadSource[];
}): ReactNode {
  const { t } = useTranslation();
  const { content: ringColor } = useNeutralColors();
  const { runWithAccess, openPaywall } = useSubscriptionGate();
  const getDownloadMessage = useDownloadMessage();
  const download = useDownload(source);
  const { status, fraction } = download;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function startDownload(): void {
    setIsSheetOpen(false);
    runWithAccess(async () => {
      const result = await download.start();
      if (result === 'subscription') openPaywall(startDownload);
      else if (result !== 'downloaded' && result !== 'cancelled')
        showToast(t(`offline.failure.${result}`));
    });
  }

  function discardDownload(): void {
    setIsSheetOpen(false);
    void (status === 'downloaded' ? download.remove() : download.cancel());
  }

  const message =
    status === 'downloaded'
      ? t('offline.ready', { size: formatByteSize(download.sizeBytes) })
      : getDownloadMessage(download);

  return (
    <View>
      <IconButton
        icon={statusIcons[status]}
        label={t(`offline.status.${status}`)}
        onPress={status === 'none' ? startDownload : () => setIsSheetOpen(true)}
      />
      {status === 'downloading' && (
        <View style={styles.ring}>
          <ProgressRing fraction={fraction} size={sizes.touchTarget} color={ringColor} />
        </View>
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t(`offline.status.${status}`)}
      >
        {status === 'downloading' && (
          <ProgressBar value={fraction} total={1} label={t('offline.status.downloading')} />
        )}
        {status !== 'none' && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
        <View style={styles.actions}>
          {status === 'failed' && (
            <Button label={t('common.retry')} icon={arrowClockwise} onPress={startDownload} />
          )}
          <Button
            label={t(status === 'downloaded' ? 'offline.delete' : 'offline.cancel')}
            icon={deleteIcon}
            variant="danger"
            onPress={discardDownload}
          />
          <Button
            label={t('common.done')}
            variant="neutral"
            onPress={() => setIsSheetOpen(false)}
          />
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', pointerEvents: 'none' },
  actions: { gap: spacing.sm },
});
