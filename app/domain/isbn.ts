const BOOK_CODE = /^97[89]\d{10}$/;

function hasValidChecksum(digits: string): boolean {
  const sum = [...digits].reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return sum % 10 === 0;
}

/**
 * Returns the 13 digits of a scanned or typed ISBN, or null if `text` is not a book barcode.
 * An "ISBN" label, spaces, dashes and full-width digits are accepted.
 */
export function parseIsbn(text: string): string | null {
  const digits = text
    .normalize('NFKC')
    .replace(/^\s*ISBN:?/i, '')
    .replace(/[\s\u2010-\u2015-]/g, '');
  return BOOK_CODE.test(digits) && hasValidChecksum(digits) ? digits : null;
}
