import { z } from 'zod';

import type { Avatar } from '@/api/generated';

import { normalizeEmail } from './typedText';

export const CODE_LENGTH = 6;
export const MAX_NICKNAME_LENGTH = 12;
export const MAX_CHILD_COUNT = 6;
export const MAX_FEEDBACK_LENGTH = 2000;
const MAX_EMAIL_LENGTH = 254;

export const GRADES = [1, 2, 3, 4, 5, 6];
export const AVATARS = [
  'panda',
  'fox',
  'rabbit',
  'tiger',
  'cat',
  'koala',
  'frog',
  'unicorn',
] as const satisfies Avatar[];

const emailAddress = z.email().max(MAX_EMAIL_LENGTH);
const typedEmail = z.string().transform(normalizeEmail);

/** Counts code points, as the server does; `length` would count an emoji twice. */
function hasValidNicknameLength(nickname: string): boolean {
  return nickname !== '' && [...nickname].length <= MAX_NICKNAME_LENGTH;
}

export const signInSchema = z.object({ email: typedEmail.pipe(emailAddress) });

export const childSchema = z.object({
  nickname: z.string().trim().refine(hasValidNicknameLength),
  grade: z.literal(GRADES),
  avatar: z.enum(AVATARS),
});

export type ChildFields = z.infer<typeof childSchema>;

export const feedbackSchema = z.object({
  category: z.enum(['problem', 'content', 'idea']),
  message: z.string().trim().min(1).max(MAX_FEEDBACK_LENGTH),
  replyEmail: typedEmail.pipe(emailAddress.or(z.literal(''))),
});
