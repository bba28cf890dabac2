import { act, render } from '@testing-library/react-native';

import { createWordHighlight } from '@/hooks/useWordHighlight';

import { HighlightedText } from '../HighlightedText';

describe('HighlightedText', () => {
  it('re-renders only the two words that a word change affects', () => {
    const renderedTexts = new Set();
    const tokens = ['one', 'two', 'three', 'four'].map((text) => ({
      wordId: null,
      // A word reads its token whenever it renders.
      get text() {
        renderedTexts.add(text);
        return text;
      },
    }));
    const highlight = createWordHighlight();
    highlight.setState({ wordIndex: 1, firstUnreadIndex: 2 });
    render(<HighlightedText tokens={tokens} highlight={highlight} size="sentence" />);

    renderedTexts.clear();
    act(() => highlight.setState({ wordIndex: 2, firstUnreadIndex: 3 }));

    expect([...renderedTexts]).toEqual(['two', 'three']);
  });
});
