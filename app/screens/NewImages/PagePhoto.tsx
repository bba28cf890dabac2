import imageOff from '@iconify-icons/fluent/image-off-24-filled';
import zoomIn from '@iconify-icons/fluent/zoom-in-24-filled';
import zoomOut from '@iconify-icons/fluent/zoom-out-24-filled';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { resolveApiUrl } from '@/api/client';
import { createStylesHook, Icon, IconButton, radii, spacing, useTheme } from '@/design-system';

import { PAGE_ASPECT_RATIO } from './Photos/LocalPhoto';

const MAX_HEIGHT_RATIO = 0.28;
const ZOOM_FACTOR = 2;
const BORDER_WIDTH = 1;

/** The uploaded photo, which the server has turned upright, in a frame that scrolls and zooms. */
export function PagePhoto({ url, pageIndex }: { url: string; pageIndex: number }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(PAGE_ASPECT_RATIO);
  const [isZoomed, setIsZoomed] = useState(false);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const frameWidth = window.width - 2 * (spacing.lg + BORDER_WIDTH);
  const frameHeight = Math.min(window.height * MAX_HEIGHT_RATIO, frameWidth / aspectRatio);

  if (failedUrl === url) {
    return (
      <View style={[styles.frame, styles.missing]}>
        <Icon source={imageOff} size={32} color={colors.textSecondary} />
      </View>
    );
  }
  return (
    <View style={[styles.frame, { height: frameHeight }]}>
      <ScrollView nestedScrollEnabled persistentScrollbar keyboardShouldPersistTaps="handled">
        <ScrollView horizontal nestedScrollEnabled keyboardShouldPersistTaps="handled">
          <Image
            source={resolveApiUrl(url)}
            alt={t('imageSets.pageNumber', { number: pageIndex + 1 })}
            cachePolicy="memory"
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={() => setFailedUrl(url)}
            style={{ width: frameWidth * (isZoomed ? ZOOM_FACTOR : 1), aspectRatio }}
          />
        </ScrollView>
      </ScrollView>
      <View style={styles.zoom}>
        <IconButton
          icon={isZoomed ? zoomOut : zoomIn}
          label={t(isZoomed ? 'imageSets.preview.zoomOut' : 'imageSets.preview.zoomIn')}
          variant="primary"
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    minHeight: 72,
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.card,
    borderColor: colors.control,
    backgroundColor: colors.surface,
  },
  missing: { alignItems: 'center', justifyContent: 'center' },
  zoom: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
}));
