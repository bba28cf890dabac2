export type TextVisibility = 'full' | 'firstLetters' | 'hidden';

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

/** Splits a token around the part that `visibility` masks. Outer punctuation always shows. */
export function maskToken(text: string, visibility: TextVisibility): MaskedToken {
  const match = /^([^A-Za-zÀ-ÿ0-9]*)(.*[A-Za-zÀ-ÿ0-9])(.*)$/.exec(text);
  if (!match || visibility === 'full') return { prefix: text, masked: '', suffix: '' };
  const [, leading = '', word = '', suffix = ''] = match;
  const visibleLength = visibility === 'firstLetters' ? 1 : 0;
  return {
    prefix: leading + word.slice(0, visibleLength),
    masked: word.slice(visibleLength),
    suffix,
  };
}
