import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Card as StudyCard } from '@/api/generated';
import { CardThumbnail } from '@/components/CardThumbnail';
import { Card, ListRow, radii, Section, spacing, Text, Tile } from '@/design-system';
import { getCardImageUrl } from '@/domain/cardSet';
import { useSettingsStore } from '@/stores/settings';

import { CheckMark } from './CheckMark';

const MIN_TILE_WIDTH = 80;
const MAX_LABEL_SCALE = 1.1;
/** The typical width of a letter in a tile's label. A wider word stretches its tile. */
const LETTER_WIDTH = 8.8 * MAX_LABEL_SCALE;

const KIND_SECTIONS = [
  { kind: 'word', titleKey: 'lessons.lesson.words' },
  { kind: 'sentence', titleKey: 'lessons.lesson.sentences' },
  { kind: 'paragraph', titleKey: 'lessons.lesson.paragraphs' },
  { kind: 'grammar', titleKey: 'lessons.lesson.grammar' },
] as const;

interface CardListProps {
  cards: StudyCard[];
  isChecked: (card: StudyCard) => boolean;
  onCardPress: (card: StudyCard) => void;
}

/** Uses as many columns as fit without breaking the longest word. */
function useTileWidth(cards: StudyCard[]): number {
  const { width } = useWindowDimensions();
  const words = cards.flatMap((card) => card.text.split(' '));
  const labelWidth = Math.max(...words.map((word) => word.length)) * LETTER_WIDTH;
  const minWidth = Math.max(MIN_TILE_WIDTH, labelWidth + 2 * spacing.xs);
  const rowWidth = width - 2 * spacing.lg + spacing.sm;
  const columnCount = Math.max(1, Math.floor(rowWidth / (minWidth + spacing.sm)));
  return Math.floor(rowWidth / columnCount) - spacing.sm;
}

function WordGrid({ cards, isChecked, onCardPress }: CardListProps): ReactNode {
  const width = useTileWidth(cards);
  const isTranslationShown = useSettingsStore((settings) => settings.isTranslationShown);
  return (
    <View style={styles.grid}>
      {cards.map((card) => (
        <Card
          key={card.id}
          isFlush
          onPress={() => onCardPress(card)}
          style={[styles.tile, card.text.includes(' ') ? { width } : { minWidth: width }]}
        >
          <CardThumbnail {...card} size={44} />
          <View style={styles.labels}>
            <Text variant="row" align="center" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {card.text}
            </Text>
            {isTranslationShown && card.translation ? (
              <Text
                variant="secondary"
                color="textSecondary"
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={{ maxWidth: width - 2 * spacing.xs }}
              >
                {card.translation}
              </Text>
            ) : null}
          </View>
          <View style={styles.tileCheck}>{isChecked(card) && <CheckMark />}</View>
        </Card>
      ))}
    </View>
  );
}

function CardRows({ cards, isChecked, onCardPress }: CardListProps): ReactNode {
  const isTranslationShown = useSettingsStore((settings) => settings.isTranslationShown);
  return (
    <Card isFlush>
      {cards.map((card) => (
        <ListRow
          key={card.id}
          title={card.text}
          subtitle={isTranslationShown ? card.translation : null}
          maxTitleLineCount={card.kind === 'paragraph' ? 2 : undefined}
          leading={
            <Tile>
              <CardThumbnail {...card} imageUrl={getCardImageUrl(card)} />
            </Tile>
          }
          trailing={isChecked(card) ? <CheckMark /> : undefined}
          onPress={() => onCardPress(card)}
        />
      ))}
    </Card>
  );
}

/** A titled list of cards: words as a grid of tiles, the other kinds as rows. */
export function CardSection({
  title,
  cards,
  ...handlers
}: CardListProps & { title: string }): ReactNode {
  const words = cards.filter((card) => card.kind === 'word');
  const otherCards = cards.filter((card) => card.kind !== 'word');
  if (cards.length === 0) return null;
  return (
    <Section title={title}>
      {words.length > 0 && <WordGrid cards={words} {...handlers} />}
      {otherCards.length > 0 && <CardRows cards={otherCards} {...handlers} />}
    </Section>
  );
}

export function CardSectionsByKind({ cards, ...handlers }: CardListProps): ReactNode {
  const { t } = useTranslation();
  return KIND_SECTIONS.map(({ kind, titleKey }) => (
    <CardSection
      key={kind}
      title={t(titleKey)}
      cards={cards.filter((card) => card.kind === kind)}
      {...handlers}
    />
  ));
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radii.tile,
  },
  labels: { alignItems: 'center' },
  tileCheck: { position: 'absolute', top: 6, right: 6 },
});
