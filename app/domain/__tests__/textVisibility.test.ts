import fc from 'fast-check';

import { getNextVisibility, limitVisibility, maskToken } from '../textVisibility';

describe('text visibility', () => {
  it('goes from full text to first letters to hidden and back', () => {
    const visibilities = ['full', 'firstLetters', 'hidden'] as const;
    expect(visibilities.map((value) => getNextVisibility(value, true))).toEqual([
      'firstLetters',
      'hidden',
      'full',
    ]);
  });

  it('goes no further than first letters without an image or a translation', () => {
    expect(getNextVisibility('firstLetters', false)).toBe('full');
    expect(limitVisibility('hidden', false)).toBe('firstLetters');
  });
});

describe('maskToken', () => {
  it('keeps the first letter and the outer punctuation', () => {
    expect(maskToken('"Don\'t!"', 'firstLetters')).toEqual({
      prefix: '"D',
      masked: "on't",
      suffix: '!"',
    });
  });

  it('masks the whole word when hidden', () => {
    expect(maskToken('cat.', 'hidden')).toEqual({ prefix: '', masked: 'cat', suffix: '.' });
  });

  it('loses no character of any token', () => {
    const visibility = fc.constantFrom('full' as const, 'firstLetters' as const, 'hidden' as const);
    const property = fc.property(fc.string(), visibility, (text, value) => {
      const { prefix, masked, suffix } = maskToken(text, value);
      return prefix + masked + suffix === text;
    });
    fc.assert(property, { seed: 1 });
  });
});
