export interface SpellingCharacter {
  /** As displayed: letters are upper case. */
  text: string;
  /** The lower-case letter a-z to name, or null for a digit, mark or space, which is skipped. */
  letter: string | null;
}

export function splitSpelling(word: string): SpellingCharacter[] {
  return [...word.trim().normalize('NFC')].map((character) => {
    // Decomposition separates an accent from its letter, so that é is named as e.
    const base = character.normalize('NFD').charAt(0).toLowerCase();
    return { text: character.toUpperCase(), letter: /[a-z]/.test(base) ? base : null };
  });
}

/** Returns text that a speech engine reads as an initial: "ay" for a, not the article. */
export function getLetterUtterance(letter: string): string {
  return `${letter.toUpperCase()}.`;
}
