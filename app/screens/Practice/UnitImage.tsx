import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/MediaImage';
import { Text } from '@/design-system';
import { groupIntoTurns, type PracticeUnit } from '@/domain/practiceUnits';

import { useIsShortScreen } from './useIsShortScreen';

/** The unit's image, or else its one speaker. Renders nothing if it has neither. */
export function UnitImage({ unit, size }: { unit: PracticeUnit; size: number }): ReactNode {
  const [turn, ...otherTurns] = groupIntoTurns(unit.sentences);
  const speaker = otherTurns.length === 0 ? turn?.speaker : null;
  const isShortScreen = useIsShortScreen();
  const imageUrl = unit.imageUrl ?? (isShortScreen ? null : speaker?.imageUrl);
  if (!imageUrl && !speaker) return null;

  return (
    <View style={styles.container}>
      {imageUrl ? <MediaImage url={imageUrl} size={speaker ? size * 0.8 : size} /> : null}
      {speaker && (
        <Text variant="label" color="textSecondary" numberOfLines={1}>
          {speaker.name}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center' } });
