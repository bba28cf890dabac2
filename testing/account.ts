import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { NO_ATTEMPTS } from '@/domain/parentCheck';
import { useParentCheckAttempts } from '@/stores/parentCheck';
import { useReminderStore } from '@/stores/reminder';

import { apiServer } from './apiServer';
import { API_URL } from './apiUrl';
import { flushUpdates, pressButton, pressElement } from './interactions';

const MULTIPLICATION = /(\d+) × (\d+) = \?/;

/** Presses the confirming button of a sheet that was opened by a button of the same name. */
export async function pressLastButton(name) {
  await pressElement((await screen.findAllByRole('button', { name })).at(-1));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** A non-zero `error` makes the answer wrong. */
export async function answerParentCheck(error = 0) {
  const question = await screen.findByText(MULTIPLICATION);
  const [, left, right] = MULTIPLICATION.exec(question.props.children);
  await typeText('Answer', String(left * right + error));
  await pressButton('Confirm');
}

export async function passParentCheck() {
  await answerParentCheck();
  await waitFor(() => expect(screen.queryByText(MULTIPLICATION)).not.toBeOnTheScreen());
}

/** Answers a route with `respond`, and returns the list to which request bodies are appended. */
export function serveRoute(method, path, respond = () => new HttpResponse(null, { status: 204 })) {
  const bodies = [];
  apiServer.use(
    http[method](API_URL + path, async ({ request }) => {
      const text = await request.text();
      bodies.push(text ? JSON.parse(text) : null);
      return respond();
    }),
  );
  return bodies;
}

export function respondWithError(status, code, headers = {}) {
  return () => HttpResponse.json({ code, message: code }, { status, headers });
}

// Device stores outlive a test.
beforeEach(() => {
  useParentCheckAttempts.setState(NO_ATTEMPTS);
  useReminderStore.setState(useReminderStore.getInitialState());
});
