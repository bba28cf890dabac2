import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { MediaImage } from '@/components/MediaImage';
import { Card, Mascot, spacing, Text, useTheme, type MascotPose } from '@/design-system';
import { useDayPeriod } from '@/hooks/useClock';
import { useLanguage } from '@/hooks/useLanguage';

import { CLASSROOM_HEIGHT, CLASSROOM_WIDTH, DESK_IMAGE_FRAME, drawClassroom } from './classroom';

interface HeroCardProps {
  overline?: string;
  title: string;
  translation?: string;
  /** Stands on the desk. Without one, the mascot does. */
  imageUrl?: string | null;
  pose?: MascotPose;
}

/** Home's main card: the classroom scene above a title and the next action. */
export function HeroCard({
  overline,
  title,
  translation,
  imageUrl,
  pose,
  children,
}: PropsWithChildren<HeroCardProps>): ReactNode {
  const { scheme } = useTheme();
  const isChinese = useLanguage() === 'zh';
  const isEvening = useDayPeriod() === 'evening';
  const xml = useMemo(() => drawClassroom(scheme, isEvening), [scheme, isEvening]);
  const sceneWidth = useWindowDimensions().width - 2 * spacing.lg;
  const scale = sceneWidth / CLASSROOM_WIDTH;
  const sceneHeight = CLASSROOM_HEIGHT * scale;
  const { x, y, size } = DESK_IMAGE_FRAME;

  return (
    <Card isFlush>
      <View aria-hidden>
        <SvgXml xml={xml} width={sceneWidth} height={sceneHeight} />
        <View style={[styles.deskImage, { left: x * scale, top: y * scale }]}>
          {imageUrl ? (
            <MediaImage url={imageUrl} size={size * scale} />
          ) : (
            <Mascot pose={pose} size={size * scale} />
          )}
        </View>
      </View>
      <View style={styles.body}>
        <View style={styles.titles}>
          {overline ? (
            <Text variant="overline" color="textSecondary">
              {overline}
            </Text>
          ) : null}
          <Text variant="section" role="heading">
            {title}
          </Text>
          {isChinese && translation ? (
            <Text variant="secondary" color="textSecondary">
              {translation}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  deskImage: { position: 'absolute' },
  body: { gap: spacing.md, padding: spacing.lg },
  titles: { gap: 2 },
});
