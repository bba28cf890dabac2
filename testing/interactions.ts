import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Records the open Practice card and marks the recording. */
export async function recordAndMark(mark: 'Checked' | 'Again'): Promise<void> {
  await pressButton('My turn');
  fireEvent.press(await screen.findByRole('button', { name: 'Stop', disabled: false }));
  await pressButton(mark);
}
