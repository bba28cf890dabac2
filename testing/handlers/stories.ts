import { http, HttpResponse } from 'msw';

import type { Story, StorySummary } from '@/api/generated';

import { API_URL } from '../apiUrl';
import { createStory, STORY_BOOKS, STORY_SUMMARIES } from '../fixtures/stories';

/** Serves `stories` with the API's filters and paging. The cursor is an index. */
export function createStoryListHandler(stories: StorySummary[]) {
  return http.get(`${API_URL}/stories`, ({ request }) => {
    const parameters = new URL(request.url).searchParams;
    const isAllowed = (name: string, value: string) =>
      !parameters.has(name) || parameters.getAll(name).includes(value);
    const matches = stories.filter(
      ({ id, bookId, level, title, translation }) =>
        isAllowed('ids', id) &&
        isAllowed('bookId', bookId) &&
        isAllowed('level', level) &&
        `${title} ${translation}`.includes(parameters.get('search') ?? ''),
    );
    const start = Number(parameters.get('cursor'));
    const end = start + Number(parameters.get('limit') ?? 30);
    const nextCursor = end < matches.length ? String(end) : null;
    return HttpResponse.json({ items: matches.slice(start, end), nextCursor });
  });
}

export function createStoryHandler(getStory: (storyId: string) => Story) {
  return http.get(`${API_URL}/stories/:id`, ({ params }) =>
    HttpResponse.json(getStory(String(params.id))),
  );
}

export const storiesHandlers = [
  http.get(`${API_URL}/books`, () => HttpResponse.json({ items: STORY_BOOKS, nextCursor: null })),
  http.get(`${API_URL}/daily-pick`, ({ request }) => {
    const date = new URL(request.url).searchParams.get('date');
    return HttpResponse.json({ date, story: STORY_SUMMARIES[0] });
  }),
  createStoryListHandler(STORY_SUMMARIES),
  createStoryHandler(createStory),
];
