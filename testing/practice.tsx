import { act, fireEvent, screen } from '@testing-library/react-native';

import { PracticeSession } from '@/screens/Practice/PracticeSession';

import { createCardSet } from './fixtures/practice';
import { renderScreen } from './render';

/** Call at module scope: the tests of the file then run under fake timers. */
export function installFakeTimers() {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }),
  );
  afterEach(() => jest.useRealTimers());
}

export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Ends `count` consecutive clips or utterances. */
export async function finishOutputs(nativeAudio, count = 1) {
  for (let index = 0; index < count; index += 1) {
    await act(async () => nativeAudio.finishOutput());
    await advanceTime();
  }
}

/** Lists what has been audible: clip names such as `s1-female`, `recording-1`, `cue`, or speech. */
export function listOutputs(nativeAudio) {
  return nativeAudio.outputs.map((source) =>
    typeof source === 'string' ? source.replace(/^.*[/_](.*)\.m4a$/, '$1') : 'cue',
  );
}

export async function recordAttempt(durationMs = 2100, buttonName = 'My turn') {
  await press(buttonName);
  await advanceTime(durationMs);
  await press('Stop');
}

export async function checkUnit() {
  await recordAttempt();
  await press('Checked');
}

export async function renderPractice(
  cards,
  { arrange = undefined, Session = PracticeSession, ...props } = {},
) {
  const cardSet = createCardSet(cards);
  const handlers = { onMark: jest.fn(), onActiveTime: jest.fn(), onClose: jest.fn() };
  const items = cards.map((card) => ({ card, cardSet }));
  const services = await renderScreen(
    <Session title="Hello!" items={items} {...handlers} {...props} />,
    { arrange },
  );
  await advanceTime();
  const listMarks = () => handlers.onMark.mock.calls.map(([{ card }, result]) => [card.id, result]);
  return { ...services, ...handlers, listMarks };
}

export async function renderActivity(Activity, cards, arrange = undefined) {
  const handlers = { onMark: jest.fn(), onActiveTime: jest.fn(), onClose: jest.fn() };
  const services = await renderScreen(
    <Activity title="Hello!" cardSet={createCardSet(cards)} stage="mastered" {...handlers} />,
    { arrange },
  );
  await advanceTime();
  return { ...services, ...handlers };
}
