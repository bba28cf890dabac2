import fc from 'fast-check';

import { parseIsbn } from '../isbn';

test.each([
  '9787107389245',
  '978-7-107-38924-5',
  'ISBN 978–7–107–38924–5',
  ' ９７８７１０７３８９２４５ ',
])('%s is read as an ISBN', (text) => {
  expect(parseIsbn(text)).toBe('9787107389245');
});

test.each([
  ['a grocery EAN-13', '6901234567892'],
  ['a 12-digit UPC', '036000291452'],
  ['a wrong checksum', '9787107389246'],
  ['empty text', ''],
])('%s is not a book barcode', (_description, text) => {
  expect(parseIsbn(text)).toBeNull();
});

test('exactly one check digit completes any 12 digits with a book prefix', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^97[89]\d{9}$/), (prefix) => {
      const validCodes = [...'0123456789'].filter((digit) => parseIsbn(prefix + digit));
      expect(validCodes).toHaveLength(1);
    }),
    { seed: 1 },
  );
});
