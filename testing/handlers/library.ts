import { http, HttpResponse } from 'msw';

import type { CardSet } from '@/api/generated';

import { API_URL } from '../apiUrl';
import { createLessonCardSet, LESSONS, NEXT_TEXTBOOK, TEXTBOOK } from '../fixtures/lessons';

function respondWith(resource: object | undefined) {
  return resource
    ? HttpResponse.json(resource)
    : HttpResponse.json({ code: 'not_found', message: 'Not found' }, { status: 404 });
}

function getSearchParam(request: Request, name: string): string {
  return new URL(request.url).searchParams.get(name) ?? '';
}

export function createCardSetHandler(getCardSet: (lessonId: string) => CardSet) {
  return http.get(`${API_URL}/cards`, ({ request }) =>
    HttpResponse.json(getCardSet(getSearchParam(request, 'lessonId'))),
  );
}

export const libraryHandlers = [
  http.get(`${API_URL}/textbooks/:id`, ({ params }) =>
    respondWith([TEXTBOOK, NEXT_TEXTBOOK].find(({ id }) => id === params.id)),
  ),
  http.get(`${API_URL}/lessons`, ({ request }) => {
    const textbookId = getSearchParam(request, 'textbookId');
    return HttpResponse.json(LESSONS.filter((lesson) => lesson.textbookId === textbookId));
  }),
  http.get(`${API_URL}/lessons/:id`, ({ params }) =>
    respondWith(LESSONS.find(({ id }) => id === params.id)),
  ),
  createCardSetHandler(createLessonCardSet),
  http.post(`${API_URL}/media/renders`, () =>
    HttpResponse.json({ mediaStatus: 'pending' }, { status: 202 }),
  ),
];
