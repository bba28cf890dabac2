import arrowClockwise from '@iconify-icons/fluent/arrow-clockwise-24-filled';
import deleteIcon from '@iconify-icons/fluent/delete-24-filled';
import dismiss from '@iconify-icons/fluent/dismiss-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/MediaImage';
import { IconButton, ListRow, sizes, spacing, Tile } from '@/design-system';
import { formatByteSize } from '@/domain/byteSize';
import { useDownloadMessage } from '@/hooks/useDownloadMessage';
import { useSubscriptionGate } from '@/hooks/useSubscriptionGate';
import { useOpenStory } from '@/screens/Stories/useOpenStory';
import { useServices } from '@/services';
import { cancelDownloads, removeDownloads, startDownloads } from '@/stores/downloads/actions';
import {
  getContentId,
  type Download,
  type DownloadDescription,
  type DownloadTask,
} from '@/stores/downloads/store';

function Thumbnail({ kind, imageUrl }: Pick<DownloadDescription, 'kind' | 'imageUrl'>): ReactNode {
  const size = kind === 'story' ? sizes.touchTarget : 36;
  return (
    <Tile>{imageUrl ? <MediaImage url={imageUrl} size={size} contentFit="cover" /> : null}</Tile>
  );
}

export function DownloadRow({ download }: { download: Download }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openStory = useOpenStory();
  const { fileStore } = useServices();
  const { key, kind, title, imageUrl, sizeBytes } = download;
  const id = getContentId(download);

  function open(): void {
    if (kind === 'story') openStory(id);
    else if (kind !== 'letters') navigation.navigate('Lesson', { deck: { kind, id } });
  }

  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <ListRow
          title={title}
          subtitle={formatByteSize(sizeBytes)}
          leading={<Thumbnail kind={kind} imageUrl={imageUrl} />}
          trailing={false}
          onPress={open}
        />
      </View>
      <IconButton
        icon={deleteIcon}
        label={t('offline.deleteNamed', { title })}
        onPress={() => void removeDownloads(fileStore, [key])}
      />
    </View>
  );
}

export function DownloadTaskRow({ task }: { task: DownloadTask }): ReactNode {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const { runWithAccess } = useSubscriptionGate();
  const getDownloadMessage = useDownloadMessage();
  const { source, failure } = task;
  const { key, kind, title, imageUrl } = source;
  return (
    <ListRow
      title={title}
      subtitle={getDownloadMessage(task)}
      leading={failure ? null : <Thumbnail kind={kind} imageUrl={imageUrl} />}
      trailing={
        <>
          {failure && (
            <IconButton
              icon={arrowClockwise}
              label={t('offline.retryNamed', { title })}
              variant="primary"
              onPress={() => runWithAccess(() => void startDownloads(fileStore, [source]))}
            />
          )}
          <IconButton
            icon={dismiss}
            label={t('offline.cancelNamed', { title })}
            onPress={() => void cancelDownloads(fileStore, [key])}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  content: { flex: 1 },
});
