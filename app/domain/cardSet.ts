import type { Card, CardSet, VoiceClips } from '@/api/generated';

export function getCardImageUrl(card: Card): string | null {
  return card.imageUrl ?? card.speaker?.imageUrl ?? null;
}

export function listClipUrls({ audio }: { audio: VoiceClips | null }): string[] {
  return audio ? [audio.female.url, audio.male.url] : [];
}

/** Lists every image and, in both voices, every clip that Practice and Spell use. */
export function listCardSetMediaUrls({ cards, passages, words }: CardSet): string[] {
  const sentences = [...cards, ...passages].flatMap((item) => item.sentences);
  const speakers = [...cards, ...sentences].map((item) => item.speaker);
  const imageUrls = [...cards, ...words, ...speakers].flatMap((item) => item?.imageUrl ?? []);
  return [...[...cards, ...sentences, ...words, ...passages].flatMap(listClipUrls), ...imageUrls];
}
