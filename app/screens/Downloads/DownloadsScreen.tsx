import arrowCircleDown from '@iconify-icons/fluent/arrow-circle-down-24-filled';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList } from '@/components/GroupedList';
import { Banner, Button, ConfirmSheet, EmptyState, Page } from '@/design-system';
import { formatByteSize } from '@/domain/byteSize';
import type { ListGroup } from '@/domain/listGroups';
import { useDownloadStorage } from '@/hooks/useDownload';
import {
  useDownloadsStore,
  useDownloadTasksStore,
  type Download,
  type DownloadTask,
} from '@/stores/downloads/store';

import { DownloadRow, DownloadTaskRow } from './DownloadRow';

export function DownloadsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const downloads = Object.values(useDownloadsStore());
  const tasks = Object.values(useDownloadTasksStore());
  const { sizeBytes, clearDownloads } = useDownloadStorage();
  const [isConfirming, setIsConfirming] = useState(false);

  // Saved image sets are managed in New Images, because they cannot be downloaded again.
  const groups: ListGroup<Download | DownloadTask>[] = [
    {
      key: 'tasks',
      title: t('offline.inProgress'),
      items: tasks.filter(({ source }) => source.kind === 'lesson' || source.kind === 'story'),
    },
    {
      key: 'lessons',
      title: t('offline.lessons'),
      items: downloads.filter(({ kind }) => kind === 'lesson'),
    },
    {
      key: 'stories',
      title: t('offline.stories'),
      items: downloads.filter(({ kind }) => kind === 'story'),
    },
  ];
  const isEmpty = groups.every(({ items }) => items.length === 0);

  return (
    <Page
      title={t('offline.title')}
      onBack={navigation.goBack}
      isScrollable={isEmpty}
      actions={
        !isEmpty && (
          <Button
            label={t('offline.deleteAll')}
            variant="neutral"
            isCompact
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      {isEmpty ? (
        <EmptyState title={t('offline.emptyTitle')} message={t('offline.emptyMessage')} />
      ) : (
        <GroupedList
          groups={groups}
          header={
            <Banner
              icon={arrowCircleDown}
              tint="blue"
              title={t('offline.usage', { size: formatByteSize(sizeBytes) })}
              message={t('offline.usageHelp')}
            />
          }
          getItemKey={(item) => ('source' in item ? `task:${item.source.key}` : item.key)}
          renderItem={(item) =>
            'source' in item ? <DownloadTaskRow task={item} /> : <DownloadRow download={item} />
          }
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('offline.deleteAllTitle')}
        message={t('offline.deleteAllMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          void clearDownloads();
        }}
      />
    </Page>
  );
}
