import play from '@iconify-icons/fluent/play-24-filled';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorStatus } from '@/api/errors';
import type { Card } from '@/api/generated';
import { DownloadButton } from '@/components/DownloadButton';
import { StageStepper } from '@/components/LessonStages';
import { ErrorState } from '@/components/QueryState';
import { StageCelebration } from '@/components/StageCelebration';
import {
  Button,
  EmptyState,
  LessonFrame,
  ListSkeleton,
  Skeleton,
  spacing,
  Text,
} from '@/design-system';
import type { DeckRef } from '@/domain/progress/deck';
import { getConsolidateCards } from '@/domain/progress/stages';
import { useDeck } from '@/hooks/useDeck';
import { useDeckProgress } from '@/hooks/useProgress';
import { useStartReview } from '@/hooks/useStartReview';
import { useSubscriptionGate } from '@/hooks/useSubscriptionGate';
import { LessonActivities } from '@/screens/Practice/LessonActivities';
import type { Deck } from '@/stores/decks';
import { createLessonSource } from '@/stores/lessonDownloads';
import { markDeckOpened } from '@/stores/progress/actions';

import { CardSection, CardSectionsByKind } from './CardList';
import { LessonHeader } from './LessonHeader';
import { useLessonGuidance } from './useLessonGuidance';

function LessonCards({
  deck,
  onCardPress,
}: {
  deck: Deck;
  onCardPress: (card: Card) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { lesson, checks } = useDeckProgress(deck.ref);
  const { cards } = deck.cardSet;
  const isChecked = (card: Card) => card.id in checks.preview;

  if (lesson.stage !== 'consolidate') {
    return <CardSectionsByKind cards={cards} isChecked={isChecked} onCardPress={onCardPress} />;
  }
  const keyCards = getConsolidateCards(cards);
  return (
    <>
      <CardSection
        title={t('lessons.lesson.keyCards')}
        cards={keyCards}
        isChecked={(card) => card.id in checks.consolidate}
        onCardPress={onCardPress}
      />
      <CardSection
        title={t('lessons.lesson.otherCards')}
        cards={cards.filter((card) => !keyCards.includes(card))}
        isChecked={isChecked}
        onCardPress={onCardPress}
      />
    </>
  );
}

function LessonPage({ deck }: { deck: Deck }): ReactNode {
  const navigation = useNavigation();
  const { runWithAccess } = useSubscriptionGate();
  const startReview = useStartReview();
  const { stage } = useDeckProgress(deck.ref).lesson;
  const { hint, actionLabel, dueEntries } = useLessonGuidance(deck);
  const { kind, id } = deck.ref;
  useEffect(() => markDeckOpened({ kind, id }), [kind, id]);

  function startPractice(cardId?: string): void {
    runWithAccess(() => navigation.navigate('LessonPractice', { deck: deck.ref, cardId }));
  }

  return (
    <LessonFrame
      onBack={navigation.goBack}
      actions={deck.lesson && <DownloadButton source={createLessonSource(deck.lesson)} />}
      header={<LessonHeader deck={deck} />}
      footer={
        <Button
          label={actionLabel}
          icon={play}
          onPress={() => (dueEntries ? startReview(dueEntries) : startPractice())}
        />
      }
    >
      <View style={styles.stage}>
        <StageStepper stage={stage} />
        <Text variant="secondary" color="textSecondary" align="center">
          {hint}
        </Text>
      </View>
      <LessonCards deck={deck} onCardPress={(card) => startPractice(card.id)} />
      <LessonActivities deck={deck} />
      <StageCelebration />
    </LessonFrame>
  );
}

export function LessonScreen({ route }: StaticScreenProps<{ deck: DeckRef }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deck, error, refetch } = useDeck(route.params.deck);

  if (deck && deck.cardSet.cards.length > 0) return <LessonPage deck={deck} />;
  if (!deck && !error) {
    return (
      <LessonFrame onBack={navigation.goBack} header={<Skeleton width="60%" height={56} />}>
        <Skeleton height={84} />
        <ListSkeleton />
      </LessonFrame>
    );
  }
  return (
    <LessonFrame onBack={navigation.goBack}>
      {deck || getErrorStatus(error) === 404 ? (
        <EmptyState
          pose="puzzled"
          title={t(deck ? 'lessons.lesson.emptyTitle' : 'lessons.lesson.missingTitle')}
        >
          <Button label={t('lessons.lesson.chooseAnother')} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <ErrorState error={error} onRetry={() => void refetch()} />
      )}
    </LessonFrame>
  );
}

const styles = StyleSheet.create({ stage: { gap: spacing.md } });
