import type { Card, Speaker } from '@/api/generated';

const BASE_WRITING_MS = 3000;
const WRITING_MS_PER_LETTER = 1000;

export interface Dialogue {
  id: string;
  /** In the order in which they first speak. */
  speakers: Speaker[];
  lines: Card[];
}

/** Returns the passages in which at least two speakers take turns. */
export function findDialogues(cards: readonly Card[]): Dialogue[] {
  const dialogues = new Map<string, Dialogue>();
  for (const card of cards) {
    // Lines recognised from a photo can have speakers without belonging to a passage.
    if (!card.speaker && !card.passageId) continue;
    const id = card.passageId ?? '';
    const dialogue = dialogues.get(id) ?? { id, speakers: [], lines: [] };
    dialogues.set(id, dialogue);
    dialogue.lines.push(card);
    const { speaker } = card;
    if (speaker && !dialogue.speakers.some(({ name }) => name === speaker.name)) {
      dialogue.speakers.push(speaker);
    }
  }
  return [...dialogues.values()].filter(({ speakers }) => speakers.length >= 2);
}

export function findDictationCards(cards: readonly Card[]): Card[] {
  return cards.filter(({ kind }) => kind === 'word');
}

export type ActivityName = 'listenToAll' | 'handsFree' | 'rolePlay' | 'dictation';

export function isActivityAvailable(activity: ActivityName, cards: readonly Card[]): boolean {
  if (activity === 'rolePlay') return findDialogues(cards).length > 0;
  return (activity === 'dictation' ? findDictationCards(cards) : cards).length > 0;
}

/** Returns the time that a young child needs to write `text` on paper. */
export function getWritingDurationMs(text: string): number {
  return BASE_WRITING_MS + WRITING_MS_PER_LETTER * text.replaceAll(' ', '').length;
}

export interface PlaylistPosition {
  index: number;
  /** Counted from 0. */
  round: number;
}

/** Returns the position after `position`, or null once `roundCount` rounds have played. */
export function getNextPosition(
  { index, round }: PlaylistPosition,
  itemCount: number,
  roundCount: number,
): PlaylistPosition | null {
  if (index + 1 < itemCount) return { index: index + 1, round };
  return round + 1 < roundCount ? { index: 0, round: round + 1 } : null;
}
