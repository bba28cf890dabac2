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
    expect(maskToken(`"Don't!"`)).toEqual({ prefix: '"D', masked: "on't", suffix: '!"' });
  });

  it('masks nothing of a one-letter word', () => {
    expect(maskToken('I,').masked).toBe('');
  });

  it('loses no character of any token', () => {
    const property = fc.property(fc.string(), (text) => {
      const { prefix, masked, suffix } = maskToken(text);
      return prefix + masked + suffix === text;
    });
    fc.assert(property, { seed: 1 });
  });
});
