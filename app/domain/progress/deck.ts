/** A deck is a list of cards studied as one lesson: a library lesson or a saved image set. */
export interface DeckRef {
  kind: 'lesson' | 'imageSet';
  id: string;
}

export interface CardRef {
  deck: DeckRef;
  cardId: string;
}

export interface CardOutline {
  id: string;
  kind: 'word' | 'sentence' | 'paragraph' | 'grammar';
  text: string;
  imageUrl: string | null;
  isKeySentence: boolean;
}

/** The part of a deck that the stage rules and the lists need. It excludes audio and timings. */
export interface DeckOutline {
  deck: DeckRef;
  title: string;
  /** Null for an image set and for a retired lesson. */
  lesson: { textbookId: string; unitLabel: string; contentVersion: string } | null;
  cards: CardOutline[];
}

/** Outlines by deck key. */
export type DeckOutlines = Readonly<Record<string, DeckOutline>>;

export function getDeckKey(deck: DeckRef): string {
  return `${deck.kind}:${deck.id}`;
}
