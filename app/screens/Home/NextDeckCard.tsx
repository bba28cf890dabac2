import play from '@iconify-icons/fluent/play-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ProgressBar, spacing, Text } from '@/design-system';
import { getDeckKey, type DeckRef } from '@/domain/progress/deck';
import { useDeckProgress } from '@/hooks/useProgress';
import { useSubscriptionGate } from '@/hooks/useSubscriptionGate';
import { useProgressStore } from '@/stores/progress/store';

import { HeroCard } from './HeroCard';

interface NextDeckCardProps {
  deck: DeckRef;
  overline: string;
  title: string;
  translation?: string;
  imageUrl: string | null;
  cardCount: number;
}

export function NextDeckCard({ deck, cardCount, ...hero }: NextDeckCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runWithAccess } = useSubscriptionGate();
  const checks = useDeckProgress(deck).checks.preview;
  const outline = useProgressStore(({ outlines }) => outlines[getDeckKey(deck)]);
  const checkedCount = outline?.cards.filter((card) => checks[card.id]).length ?? 0;
  const progressLabel = t('lessons.home.cardProgress', { checkedCount, count: cardCount });

  return (
    <HeroCard {...hero}>
      <View style={styles.progress}>
        <ProgressBar
          value={checkedCount}
          total={cardCount}
          label={progressLabel}
          style={styles.bar}
        />
        <Text variant="secondary" color="textSecondary">
          {progressLabel}
        </Text>
      </View>
      <Button
        label={t(checkedCount === 0 ? 'lessons.home.startReading' : 'lessons.home.keepReading')}
        icon={play}
        onPress={() => runWithAccess(() => navigation.navigate('Lesson', { deck }))}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
