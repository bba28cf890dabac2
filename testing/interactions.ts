import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/**
 * Lets the promise callbacks that an event started run. An asynchronous `act` would wait until
 * nothing renders, which on a slow machine lasts as long as a recording.
 */
export function flushUpdates(): Promise<void> {
  return waitFor(() => {});
}

export async function pressElement(element: Parameters<typeof fireEvent.press>[0]): Promise<void> {
  fireEvent.press(element);
  await flushUpdates();
}

/** Waits until the button is enabled, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await pressElement(await screen.findByRole('button', { name, disabled: false }));
}

/** Records the open Practice card and marks the recording. */
export async function recordAndMark(mark: 'Checked' | 'Again'): Promise<void> {
  await pressButton('My turn');
  await pressButton('Stop');
  await pressButton(mark);
}
