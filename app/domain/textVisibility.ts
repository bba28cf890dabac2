import type { LessonStage } from './progress/records';

export type TextVisibility = 'full' | 'firstLetters' | 'hidden';

export function getSuggestedVisibility(stage: LessonStage | undefined): TextVisibility {
  if (stage === 'review') return 'firstLetters';
  return stage === 'consolidate' ? 'hidden' : 'full';
}

/** Text can be hidden only when an image or a translation remains to prompt the child. */
export function limitVisibility(visibility: TextVisibility, hasPrompt: boolean): TextVisibility {
  return visibility === 'hidden' && !hasPrompt ? 'firstLetters' : visibility;
}

export function getNextVisibility(visibility: TextVisibility, hasPrompt: boolean): TextVisibility {
  if (visibility === 'full') return 'firstLetters';
  return visibility === 'firstLetters' && hasPrompt ? 'hidden' : 'full';
}

export interface MaskedToken {
  prefix: string;
  masked: string;
  suffix: string;
}

/** Splits a token around the letters after its first. Outer punctuation is never masked. */
export function maskToken(text: string): MaskedToken {
  const match = /^([^A-Za-zÀ-ÿ0-9]*[A-Za-zÀ-ÿ0-9])(.*[A-Za-zÀ-ÿ0-9])(.*)$/.exec(text);
  const [, prefix = text, masked = '', suffix = ''] = match ?? [];
  return { prefix, masked, suffix };
}
