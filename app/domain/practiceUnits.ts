import type { Card, CardSet, Sentence, Token, VoiceClips, Word } from '@/api/generated';

import { shortenMeaning } from './imageSets/cards';
import type { LessonStage } from './progress/records';

const MAX_SHORT_TEXT_TOKEN_COUNT = 14;

export const PRACTICE_MODES = ['word', 'sentence', 'paragraph'] as const;
export type PracticeMode = (typeof PRACTICE_MODES)[number];

export type UnitSentence = Pick<Sentence, 'speaker' | 'tokens'>;

/** What the child listens to and records in one attempt. */
export interface PracticeUnit {
  /** Unique within a session, and the target id of the unit's recordings. */
  id: string;
  sentences: UnitSentence[];
  translation: string | null;
  /** Short meanings by word id, shown under the words of a photo card that has no translation. */
  glosses?: ReadonlyMap<string | null, string>;
  imageUrl: string | null;
  /** True when `imageUrl` is a story's 16:9 scene. Other images are square. */
  hasSceneImage?: boolean;
  audio: VoiceClips | null;
  /** True for one word of a longer card: its attempts are not kept and do not mark the card. */
  isTemporary: boolean;
}

export function getCardUnit(card: Card): PracticeUnit {
  const { id, sentences, translation, imageUrl, audio } = card;
  const hasSceneImage = card.lessonId === null && card.imageSetId === null;
  return { id, sentences, translation, imageUrl, hasSceneImage, audio, isTemporary: false };
}

export function findWord(cardSet: CardSet, token: Token): Word | null {
  return cardSet.words.find((word) => word.id === token.wordId) ?? null;
}

function getWordUnits(card: Card, cardSet: CardSet): PracticeUnit[] {
  if (card.kind === 'word') return [getCardUnit(card)];
  const tokens = card.sentences.flatMap((sentence) => sentence.tokens);
  const words = new Set(tokens.flatMap((token) => findWord(cardSet, token) ?? []));
  return [...words].map((word) => ({
    id: `${card.id}#word-${word.id}`,
    sentences: [{ speaker: null, tokens: [{ text: word.text, wordId: word.id }] }],
    translation: word.meaning,
    imageUrl: word.imageUrl,
    audio: word.audio,
    isTemporary: true,
  }));
}

function getSentenceUnits(card: Card): PracticeUnit[] {
  if (card.kind === 'word') return [];
  // A line such as "Hi! I'm Lele." is spoken as one, although it has two sentences.
  if (card.kind !== 'paragraph' || card.sentences.length === 1) return [getCardUnit(card)];
  return card.sentences.map((sentence, index) => ({
    ...getCardUnit(card),
    id: `${card.id}#sentence-${index}`,
    sentences: [sentence],
    translation: sentence.translation,
    audio: sentence.audio,
  }));
}

function getParagraphUnits(card: Card, cardSet: CardSet): PracticeUnit[] {
  const passage = cardSet.passages.find(({ id }) => id === card.passageId);
  if (passage && passage.sentences.length > card.sentences.length) {
    const { sentences, translation, audio } = passage;
    const id = `${card.id}#passage`;
    return [{ id, sentences, translation, audio, imageUrl: null, isTemporary: false }];
  }
  return card.kind === 'paragraph' ? [getCardUnit(card)] : [];
}

const UNIT_GETTERS = {
  word: getWordUnits,
  sentence: getSentenceUnits,
  paragraph: getParagraphUnits,
};

/** Returns the units that `mode` steps through. A mode with none is disabled. */
export function getUnits(card: Card, cardSet: CardSet, mode: PracticeMode): PracticeUnit[] {
  const units = UNIT_GETTERS[mode](card, cardSet);
  if (card.imageSetId === null) return units;
  const glosses = new Map(
    cardSet.words.map(({ id, meaning }) => [id, shortenMeaning(meaning ?? '')]),
  );
  return units.map((unit) => (unit.translation || unit.isTemporary ? unit : { ...unit, glosses }));
}

/** A paragraph is previewed sentence by sentence, and recited whole afterwards. */
export function getDefaultMode(card: Card, stage: LessonStage | undefined): PracticeMode {
  if (card.kind === 'word') return 'word';
  const isRecited = stage === 'review' || stage === 'consolidate' || stage === 'mastered';
  return card.kind === 'paragraph' && isRecited ? 'paragraph' : 'sentence';
}

/** Returns the index, among all of a unit's tokens, of each sentence's first token. */
export function getSentenceStarts(sentences: readonly UnitSentence[]): number[] {
  let tokenCount = 0;
  return sentences.map(({ tokens }) => (tokenCount += tokens.length) - tokens.length);
}

export function countTokens(sentences: readonly UnitSentence[]): number {
  return sentences.reduce((count, { tokens }) => count + tokens.length, 0);
}

/** True for a dialogue or a text of several lines, which is set as a left-aligned paragraph. */
export function isLongText(sentences: readonly UnitSentence[]): boolean {
  return (
    countTokens(sentences) > MAX_SHORT_TEXT_TOKEN_COUNT || groupIntoTurns(sentences).length > 1
  );
}

interface SpeakerTurn extends UnitSentence {
  firstWordIndex: number;
}

/** Joins consecutive sentences of one speaker, or of no speaker, into one block of text. */
export function groupIntoTurns(sentences: readonly UnitSentence[]): SpeakerTurn[] {
  const sentenceStarts = getSentenceStarts(sentences);
  const turns: SpeakerTurn[] = [];
  sentences.forEach(({ speaker, tokens }, index) => {
    const lastTurn = turns.at(-1);
    if (lastTurn && lastTurn.speaker?.name === speaker?.name) lastTurn.tokens.push(...tokens);
    else turns.push({ speaker, tokens: [...tokens], firstWordIndex: sentenceStarts[index]! });
  });
  return turns;
}

/** True if something other than the English text can remind the child what to say. */
export function hasPrompt(unit: PracticeUnit): boolean {
  return Boolean(unit.imageUrl ?? unit.translation);
}
