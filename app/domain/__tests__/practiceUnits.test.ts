import { CARDS, createCardSet } from '../../../testing/fixtures/practice';
import { getDefaultMode, getUnits, groupIntoTurns, PRACTICE_MODES } from '../practiceUnits';

const cardSet = createCardSet();

describe('getUnits', () => {
  it.each([
    ['word', CARDS.apple, [1, 0, 0]],
    ['sentence', CARDS.offer, [4, 1, 1]],
    ['paragraph', CARDS.paragraph, [9, 2, 1]],
  ])('counts the word, sentence and paragraph units of a %s card', (_kind, card, expected) => {
    expect(PRACTICE_MODES.map((mode) => getUnits(card, cardSet, mode).length)).toEqual(expected);
  });

  it('glosses a photographed word card that has no translation', () => {
    const card = { ...CARDS.apple, imageSetId: 'set-1', translation: null };
    expect(getUnits(card, cardSet, 'word')[0]?.glosses?.get('apple')).toBe('苹果');
  });

  it('lists a repeated word once', () => {
    const card = {
      ...CARDS.thanks,
      sentences: [...CARDS.thanks.sentences, ...CARDS.thanks.sentences],
    };
    expect(getUnits(card, cardSet, 'word')).toHaveLength(2);
  });
});

describe('getDefaultMode', () => {
  it('previews a paragraph by sentence and reviews it whole', () => {
    expect(getDefaultMode(CARDS.paragraph, 'preview')).toBe('sentence');
    expect(getDefaultMode(CARDS.paragraph, 'review')).toBe('paragraph');
  });
});

describe('groupIntoTurns', () => {
  it('starts a turn at each change of speaker', () => {
    const sentences = [
      ...CARDS.offer.sentences,
      ...CARDS.offer.sentences,
      ...CARDS.thanks.sentences,
    ];
    expect(groupIntoTurns(sentences).map(({ firstWordIndex }) => firstWordIndex)).toEqual([0, 8]);
  });
});
