import { act, renderHook } from '@testing-library/react-native';

import type { LessonStage } from '@/domain/progress/records';
import { setCheckedUnitIds } from '@/stores/checkedUnits';

import { CARDS, createCardSet } from '../../../../testing/fixtures/practice';
import { usePracticeCursor } from '../usePracticeCursor';

const cardSet = createCardSet();
const items = [CARDS.paragraph, CARDS.apple].map((card) => ({ card, cardSet }));

/** Opens a session, checks one sentence of the paragraph, and closes the session. */
function checkSentence(sentenceIndex: 0 | 1, stage: LessonStage) {
  const handlers = { onMark: jest.fn(), onActiveTime: jest.fn(), onClose: jest.fn() };
  const { result, unmount } = renderHook(() =>
    usePracticeCursor({ title: 'Hello!', items, stage, ...handlers }),
  );
  act(() => result.current.setMode('sentence'));
  if (sentenceIndex === 1) act(() => result.current.moveBy(1));
  act(() => result.current.mark('checked'));
  unmount();
  return handlers;
}

beforeEach(() => setCheckedUnitIds(CARDS.paragraph.id, 'preview', []));

it('checks a paragraph whose sentences were checked in separate sessions', () => {
  checkSentence(0, 'preview');
  const { onMark } = checkSentence(1, 'preview');
  expect(onMark.mock.calls).toEqual([[items[0], 'checked']]);
});

it('ignores a sentence that was checked in an earlier stage', () => {
  checkSentence(0, 'review');
  const { onMark } = checkSentence(1, 'consolidate');
  expect(onMark).not.toHaveBeenCalled();
});
