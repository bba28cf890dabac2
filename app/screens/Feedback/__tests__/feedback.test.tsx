import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { useFeedbackQueue } from '@/stores/feedbackQueue';

import { respondWithError, serveRoute, typeText } from '../../../../testing/account';
import { pressButton } from '../../../../testing/interactions';
import { renderRoute } from '../../../../testing/parentScreens';

describe('feedback', () => {
  test('written offline is sent when the connection returns', async () => {
    serveRoute('post', '/feedback', HttpResponse.error);
    await renderRoute('Feedback');
    act(() => onlineManager.setOnline(false));
    await typeText('Your message', 'More stories, please');
    await pressButton('Send');
    await screen.findByText('Saved for later');
    const submissions = serveRoute('post', '/feedback');

    act(() => onlineManager.setOnline(true));

    await waitFor(() => expect(useFeedbackQueue.getState().submissions).toEqual([]));
    expect(submissions).toMatchObject([{ message: 'More stories, please', replyEmail: null }]);
  });

  test('that the server refuses stays in the form', async () => {
    serveRoute('post', '/feedback', respondWithError(429, 'rate_limited'));
    await renderRoute('Feedback');

    await typeText('Your message', 'More stories, please');
    await pressButton('Send');

    expect(await screen.findByText(/Too many tries/)).toBeVisible();
    expect(screen.getByDisplayValue('More stories, please')).toBeVisible();
  });

  test('is discarded only after a question', async () => {
    await renderRoute('Feedback');
    await typeText('Your message', 'More stories, please');

    await pressButton('Back');
    await pressButton('Leave');

    expect(await screen.findByText('Privacy policy')).toBeVisible();
  });
});
