import checkmark from '@iconify-icons/fluent/checkmark-24-filled';
import cloudArrowUp from '@iconify-icons/fluent/cloud-arrow-up-24-filled';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Badge,
  Card,
  ListRow,
  Mascot,
  ProgressBar,
  spacing,
  Text,
  Tile,
  useTheme,
} from '@/design-system';

import { LocalPhoto } from '../Photos/LocalPhoto';
import type { RunningGeneration } from './useGeneration';

const THUMBNAIL_SIZE = 48;

function StepStatus({ status }: Pick<RunningGeneration['pages'][number], 'status'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`imageSets.generation.pageStatus.${status}`);
  if (status === 'pending')
    return <ActivityIndicator aria-label={label} color={colors.accentForeground} />;
  const tint = ({ waiting: undefined, ready: 'green', blank: 'yellow', failed: 'coral' } as const)[
    status
  ];
  return (
    <View>
      <Badge label={label} tint={tint} icon={status === 'ready' ? checkmark : undefined} />
    </View>
  );
}

export function GenerationProgress({
  uploadFraction,
  pages,
  fraction,
  isOffline,
}: RunningGeneration): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isUploading = uploadFraction !== null;
  return (
    <>
      <View style={styles.summary}>
        <Mascot pose={isOffline ? 'offline' : 'listening'} size={Math.min(132, height * 0.15)} />
        <Text variant="section" role="heading" align="center" aria-live="polite">
          {t(isUploading ? 'imageSets.generation.uploading' : 'imageSets.generation.reading')}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {t(
            isOffline ? 'imageSets.generation.waitingForNetwork' : 'imageSets.generation.leaveHint',
          )}
        </Text>
      </View>
      <ProgressBar value={fraction} total={1} label={t('imageSets.generation.progress')} />
      <Card isFlush>
        <ListRow
          title={t('imageSets.generation.upload')}
          leading={<Tile icon={cloudArrowUp} tint="blue" size={THUMBNAIL_SIZE} />}
          trailing={
            isUploading ? (
              <Text
                variant="row"
                color="textSecondary"
              >{`${Math.round(uploadFraction * 100)}%`}</Text>
            ) : (
              <StepStatus status="ready" />
            )
          }
        />
        {pages.map(({ fileName, status }, index) => (
          <ListRow
            key={fileName}
            title={t('imageSets.pageNumber', { number: index + 1 })}
            leading={<LocalPhoto fileName={fileName} style={styles.thumbnail} />}
            trailing={<StepStatus status={status} />}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
});
