import headphone from '@iconify-icons/fluent-emoji-flat/headphone';
import memo from '@iconify-icons/fluent-emoji-flat/memo';
import masks from '@iconify-icons/fluent-emoji-flat/performing-arts';
import microphone from '@iconify-icons/fluent-emoji-flat/studio-microphone';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Section, spacing, Text, useTheme } from '@/design-system';
import { isActivityAvailable } from '@/domain/activities';
import { useSubscriptionGate } from '@/hooks/useSubscriptionGate';
import type { Deck } from '@/stores/decks';

const TILES = [
  { activity: 'listenToAll', image: headphone, tint: 'blue' },
  { activity: 'handsFree', image: microphone, tint: 'green' },
  { activity: 'rolePlay', image: masks, tint: 'purple' },
  { activity: 'dictation', image: memo, tint: 'coral' },
] as const;

/** The tiles that open the activities which `deck` has material for. */
export function LessonActivities({ deck }: { deck: Deck }): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const navigation = useNavigation();
  const { runWithAccess } = useSubscriptionGate();
  const { cards } = deck.cardSet;
  if (cards.length === 0) return null;

  const tiles = TILES.filter(({ activity }) => isActivityAvailable(activity, cards));
  return (
    <Section title={t('practice.activities.title')}>
      <View style={styles.tiles}>
        {tiles.map(({ activity, image, tint }) => (
          <Card
            key={activity}
            tint={tint}
            label={t(`practice.activities.${activity}`)}
            onPress={() =>
              runWithAccess(() =>
                navigation.navigate('LessonActivity', { deck: deck.ref, activity }),
              )
            }
            style={styles.tile}
          >
            <Icon source={image} size={36} />
            <View>
              <Text variant="row" style={{ color: tints[tint].text }}>
                {t(`practice.activities.${activity}`)}
              </Text>
              <Text variant="secondary" style={{ color: tints[tint].text }}>
                {t(`practice.activities.${activity}Help`)}
              </Text>
            </View>
          </Card>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: '40%', gap: spacing.sm },
});
