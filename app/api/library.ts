import { skipToken, useQuery } from '@tanstack/react-query';

import {
  getCardSet,
  getLesson,
  getTextbook,
  listLessons,
  requestRender,
  type CardSet,
  type Lesson,
  type RenderRequest,
} from './generated';

export interface LessonContent {
  lesson: Lesson;
  cardSet: CardSet;
}

async function fetchTextbook(textbookId: string) {
  return (await getTextbook({ path: { textbookId } })).data;
}

export async function fetchLessons(textbookId: string): Promise<Lesson[]> {
  return (await listLessons({ query: { textbookId } })).data;
}

export async function fetchLessonContent(
  lessonId: string,
  signal?: AbortSignal,
): Promise<LessonContent> {
  const [lesson, cardSet] = await Promise.all([
    getLesson({ path: { lessonId }, signal }),
    getCardSet({ query: { lessonId }, signal }),
  ]);
  return { lesson: lesson.data, cardSet: cardSet.data };
}

export async function postRenderRequest(body: RenderRequest, signal?: AbortSignal): Promise<void> {
  await requestRender({ body, signal });
}

/** A textbook with its lessons in order. A null `textbookId` fetches nothing. */
export function useTextbookContents(textbookId: string | null) {
  return useQuery({
    queryKey: ['textbookContents', textbookId],
    queryFn:
      textbookId === null
        ? skipToken
        : async () => {
            const [textbook, lessons] = await Promise.all([
              fetchTextbook(textbookId),
              fetchLessons(textbookId),
            ]);
            return { textbook, lessons };
          },
  });
}
