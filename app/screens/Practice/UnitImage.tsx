import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/MediaImage';
import { radii, spacing, Text, Tile } from '@/design-system';
import { groupIntoTurns, type PracticeUnit } from '@/domain/practiceUnits';

import { useIsShortScreen } from './useIsShortScreen';

const SCENE_HEIGHT_RATIO = 1.3;

/** The unit's image, or else its one speaker, for whom a short screen has no space. */
export function UnitImage({ unit, size }: { unit: PracticeUnit; size: number }): ReactNode {
  const isShortScreen = useIsShortScreen();
  const [turn, ...otherTurns] = groupIntoTurns(unit.sentences);
  const speaker = otherTurns.length === 0 && !isShortScreen ? turn?.speaker : null;
  if (!unit.imageUrl && !speaker) return null;

  return (
    <View style={styles.container}>
      {unit.imageUrl &&
        (unit.hasSceneImage ? (
          <MediaImage
            url={unit.imageUrl}
            contentFit="cover"
            style={[styles.scene, { height: size * SCENE_HEIGHT_RATIO }]}
          />
        ) : (
          <MediaImage url={unit.imageUrl} size={size} />
        ))}
      {!unit.imageUrl && speaker?.imageUrl && (
        // The tile keeps dark hair visible in the dark scheme.
        <Tile tint="blue" size={size * 0.9}>
          <MediaImage url={speaker.imageUrl} size={size * 0.7} />
        </Tile>
      )}
      {speaker && (
        <Text variant="label" color="textSecondary" numberOfLines={1}>
          {speaker.name}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.xs },
  scene: { aspectRatio: 16 / 9, borderRadius: radii.tile },
});
