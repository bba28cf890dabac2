import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { FadingScrollView } from '../components/FadingScrollView';

const VIEWPORT_HEIGHT = 400;

function renderScrollView(contentHeight: number) {
  render(<FadingScrollView testID="scroll-view" />);
  const scrollView = screen.getByTestId('scroll-view');
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireEvent(scrollView, 'contentSizeChange', 320, contentHeight);
  return scrollView;
}

function listFadeIds() {
  return screen
    .queryAllByTestId(/-fade$/, { includeHiddenElements: true })
    .map(({ props }) => props.testID as string);
}

afterEach(() => jest.restoreAllMocks());

test('content that fits has no fade', () => {
  renderScrollView(VIEWPORT_HEIGHT);

  expect(listFadeIds()).toEqual([]);
});

test('content taller than the viewport fades at the bottom', () => {
  renderScrollView(2 * VIEWPORT_HEIGHT);

  expect(listFadeIds()).toEqual(['bottom-fade']);
});

test('content scrolled to its end fades at the top only', () => {
  const scrollView = renderScrollView(2 * VIEWPORT_HEIGHT);

  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: VIEWPORT_HEIGHT } } });

  expect(listFadeIds()).toEqual(['top-fade']);
});

test('the bottom does not fade above the keyboard', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);

  renderScrollView(2 * VIEWPORT_HEIGHT);

  expect(listFadeIds()).toEqual([]);
});
