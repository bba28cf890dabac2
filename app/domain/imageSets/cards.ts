import { z } from 'zod';

import type { CardInput } from '@/api/generated';
import { convertFullWidth } from '@/domain/typedText';

export const MAX_TEXT_LENGTH = 600;
export const MAX_TRANSLATION_LENGTH = 300;
export const MAX_SPEAKER_LENGTH = 40;
export const MAX_TITLE_LENGTH = 40;

/** The messages of the form schemas. */
export type ValidationKey = 'textRequired' | 'textHasChinese' | 'titleRequired' | 'tooLong';

export const cardFormSchema = z.object({
  text: z
    .string()
    .transform((text) => convertFullWidth(text).replaceAll('。', '.').replace(/\s+/g, ' ').trim())
    .pipe(
      z
        .string()
        .regex(/[A-Za-z]/, 'textRequired')
        .regex(/^[^\u3400-\u9fff]*$/, 'textHasChinese')
        .max(MAX_TEXT_LENGTH, 'tooLong'),
    ),
  translation: z.string().trim().max(MAX_TRANSLATION_LENGTH, 'tooLong'),
  speaker: z.string().trim().max(MAX_SPEAKER_LENGTH, 'tooLong'),
});

export const titleFormSchema = z.object({
  title: z.string().trim().min(1, 'titleRequired').max(MAX_TITLE_LENGTH, 'tooLong'),
});

export type CardFields = z.infer<typeof cardFormSchema>;

export function getCardFields(card: CardInput | undefined): CardFields {
  return {
    text: card?.text ?? '',
    translation: card?.translation ?? '',
    speaker: card?.speaker ?? '',
  };
}

/** A card that a person has confirmed is no longer uncertain. */
export function createCard(fields: CardFields, pageIndex: number): CardInput {
  return {
    text: fields.text,
    translation: fields.translation || null,
    speaker: fields.speaker || null,
    pageIndex,
    isUncertain: false,
  };
}

export function appendCardFields(fields: CardFields, nextCard: CardInput): CardFields {
  const next = getCardFields(nextCard);
  return {
    text: `${fields.text.trim()} ${next.text}`.trim(),
    translation: fields.translation.trim() + next.translation,
    speaker: fields.speaker || next.speaker,
  };
}

/** Returns the index at which a new card of `pageIndex` goes: after that page's last card. */
export function findInsertionIndex(cards: CardInput[], pageIndex: number): number {
  return cards.filter((card) => card.pageIndex <= pageIndex).length;
}

/** Returns `cards` with `count` cards from `index` replaced by `replacements`. */
export function replaceCards(
  cards: CardInput[],
  index: number,
  count: number,
  replacements: CardInput[],
): CardInput[] {
  return [...cards.slice(0, index), ...replacements, ...cards.slice(index + count)];
}

/** Returns the first sense of a glossary meaning, which fits under a word: 看；看见 gives 看. */
export function shortenMeaning(meaning: string): string {
  const [firstSense] = meaning.replace(/（[^）]*）/g, '').split(/[；，]/);
  return firstSense || meaning;
}
