import { getLetterUtterance, splitSpelling } from '../spelling';

describe('splitSpelling', () => {
  it.each([
    ['banana', 'BANANA', 'banana'],
    ['a', 'A', 'a'],
    ['I', 'I', 'i'],
    ["o'clock", "O'CLOCK", 'oclock'],
    ['ice cream', 'ICE CREAM', 'icecream'],
    ['7:30', '7:30', ''],
    ['café', 'CAFÉ', 'cafe'],
  ])('shows %s as %s and names the letters "%s"', (word, expectedText, expectedLetters) => {
    const characters = splitSpelling(word);
    expect(characters.map(({ text }) => text).join('')).toBe(expectedText);
    expect(characters.map(({ letter }) => letter ?? '').join('')).toBe(expectedLetters);
  });
});

describe('getLetterUtterance', () => {
  it('writes a as an initial, so that it is not read as the article', () => {
    expect(getLetterUtterance('a')).toBe('A.');
  });
});
