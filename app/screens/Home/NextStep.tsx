import arrowRight from '@iconify-icons/fluent/arrow-right-24-filled';
import bookAdd from '@iconify-icons/fluent/book-add-24-filled';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Lesson, Textbook } from '@/api/generated';
import { Button, Text } from '@/design-system';
import { findNextDeck } from '@/domain/progress/nextLesson';
import { useProgressStore } from '@/stores/progress/store';
import { useSavedImageSetsStore } from '@/stores/savedImageSets';

import { HeroCard } from './HeroCard';
import { NextDeckCard } from './NextDeckCard';

function ChooseTextbookButton({ variant }: { variant?: 'neutral' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('lessons.home.chooseTextbook')}
      icon={bookAdd}
      variant={variant}
      onPress={() => navigation.navigate('TextbookPicker')}
    />
  );
}

function FinishedTextbookCard({ title, nextTextbookId }: Textbook): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeroCard overline={title} title={t('lessons.home.finishedTitle')} pose="cheer">
      <Text color="textSecondary">{t('lessons.home.finishedMessage')}</Text>
      {nextTextbookId === null ? (
        <ChooseTextbookButton />
      ) : (
        <Button
          label={t('lessons.home.nextVolume')}
          icon={arrowRight}
          onPress={() => navigation.navigate('Textbook', { textbookId: nextTextbookId })}
        />
      )}
    </HeroCard>
  );
}

interface NextStepProps {
  textbook?: Textbook;
  lessons?: Lesson[];
}

/** Leads to the next lesson or image set, the next volume, or the choice of a textbook. */
export function NextStep({ textbook, lessons = [] }: NextStepProps): ReactNode {
  const { t } = useTranslation();
  const progress = useProgressStore((state) => state.progress);
  const imageSets = useSavedImageSetsStore((state) => state.imageSets);
  const deck = findNextDeck(
    progress,
    lessons.map(({ id }) => id),
    imageSets.map(({ id }) => id),
  );

  const lesson = lessons.find(({ id }) => id === deck?.id);
  if (deck && lesson) {
    const overline = t('lessons.home.nextLesson', { unit: lesson.unitLabel });
    return <NextDeckCard {...lesson} deck={deck} overline={overline} />;
  }
  const imageSet = imageSets.find(({ id }) => id === deck?.id);
  if (deck && imageSet) {
    return (
      <>
        <NextDeckCard {...imageSet} deck={deck} overline={t('review.imageSet')} />
        {!textbook && <ChooseTextbookButton variant="neutral" />}
      </>
    );
  }
  if (textbook) return <FinishedTextbookCard {...textbook} />;
  return (
    <HeroCard title={t('lessons.home.welcomeTitle')}>
      <Text color="textSecondary">{t('lessons.home.welcomeMessage')}</Text>
      <ChooseTextbookButton />
    </HeroCard>
  );
}
