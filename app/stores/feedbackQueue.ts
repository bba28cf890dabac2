import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

const submissionSchema = z.object({
  id: z.string(),
  category: z.enum(['problem', 'content', 'idea']),
  message: z.string(),
  replyEmail: z.string().nullable(),
  appVersion: z.string(),
});

/** Feedback written offline, oldest first. */
export const useFeedbackQueue = createPersistedStore({
  name: 'feedbackQueue',
  owner: 'account',
  version: 1,
  schema: z.object({ submissions: z.array(submissionSchema) }),
  initialState: { submissions: [] },
});
