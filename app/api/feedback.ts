import { useFeedbackQueue } from '@/stores/feedbackQueue';

import { getErrorStatus, isOfflineError } from './errors';
import { createFeedback, type FeedbackSubmission } from './generated';

/** Sends feedback, or queues it if the server is unreachable. */
export async function submitFeedback(
  submission: Required<FeedbackSubmission>,
): Promise<'sent' | 'queued'> {
  try {
    await createFeedback({ body: submission });
    return 'sent';
  } catch (error) {
    if (!isOfflineError(error)) throw error;
    useFeedbackQueue.setState(({ submissions }) => ({ submissions: [...submissions, submission] }));
    return 'queued';
  }
}

export async function sendQueuedFeedback(): Promise<void> {
  for (const submission of useFeedbackQueue.getState().submissions) {
    try {
      await createFeedback({ body: submission });
    } catch (error) {
      if (getErrorStatus(error) !== 422) throw error;
      // The server validates the reply address more strictly than the form. Keep the message.
      await createFeedback({ body: { ...submission, replyEmail: null } });
    }
    useFeedbackQueue.setState(({ submissions }) => ({
      submissions: submissions.filter(({ id }) => id !== submission.id),
    }));
  }
}
