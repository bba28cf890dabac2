import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Sheet } from '../components/Sheet';
import { durations } from '../primitives/scale';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderClosingSheet(onHidden: () => void) {
  render(<Sheet isOpen onClose={jest.fn()} onHidden={onHidden} />);
  screen.rerender(<Sheet isOpen={false} onClose={jest.fn()} onHidden={onHidden} />);
}

function finishExitAnimation() {
  act(() => jest.advanceTimersByTime(durations.sheetExit));
}

test('onHidden waits for the dismissal of the modal on iOS only', () => {
  const modalCounts: number[] = [];
  renderClosingSheet(() => modalCounts.push(screen.queryAllByTestId('modal').length));

  finishExitAnimation();

  expect(modalCounts).toEqual([Platform.OS === 'ios' ? 0 : 1]);
});

test('a sheet that is reopened during its exit stays on screen', () => {
  const onHidden = jest.fn();
  renderClosingSheet(onHidden);

  screen.rerender(<Sheet isOpen onClose={jest.fn()} onHidden={onHidden} />);
  finishExitAnimation();

  expect(screen.getByTestId('modal')).toBeOnTheScreen();
  expect(onHidden).not.toHaveBeenCalled();
});

test("Android's back button asks to close the sheet", () => {
  const onClose = jest.fn();
  render(<Sheet isOpen onClose={onClose} />);

  fireEvent(screen.getByTestId('modal'), 'requestClose');

  expect(onClose).toHaveBeenCalled();
});
