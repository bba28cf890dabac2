/** Converts a Chinese keyboard's full-width characters to ASCII. */
export function convertFullWidth(text: string): string {
  return text.replace(/[\uff01-\uff5e]/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) - 0xfee0),
  );
}

export function extractDigits(text: string): string {
  return convertFullWidth(text).replace(/\D/g, '');
}

export function normalizeEmail(text: string): string {
  return convertFullWidth(text).replaceAll('。', '.').trim().toLowerCase();
}
