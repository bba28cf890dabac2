import { http, HttpResponse } from 'msw';

import type { CardInput, ImageSet, ImageSetCard } from '@/api/generated';

import { API_URL } from '../apiUrl';
import { createLessonCardSet } from '../fixtures/lessons';

export const IMAGE_SET_CREDENTIALS = { id: 'set-1', secret: 'secret-1' };
export const IMAGE_SETS_URL = `${API_URL}/image-sets`;
export const IMAGE_SET_URL = `${IMAGE_SETS_URL}/${IMAGE_SET_CREDENTIALS.id}`;

export function createImageSetCard(text: string, fields: Partial<ImageSetCard> = {}): ImageSetCard {
  return {
    kind: 'sentence',
    text,
    translation: null,
    speaker: null,
    pageIndex: 0,
    isUncertain: false,
    imageUrl: null,
    glosses: text.split(' ').map((word) => ({ text: word, meaning: null })),
    ...fields,
  };
}

/** Serves one ready set. A test changes the returned `imageSet` as a worker would. */
export function createImageSetServer(fields: Partial<ImageSet> = {}) {
  const imageSet: ImageSet = {
    id: IMAGE_SET_CREDENTIALS.id,
    status: 'ready',
    error: null,
    photoCount: 1,
    createdAt: '2027-01-08T04:00:00Z',
    title: 'My pet',
    pages: [{ status: 'ready', photoUrl: '/photo' }],
    cards: [createImageSetCard('I have a dog.'), createImageSetCard('It is black.')],
    libraryMatch: null,
    mediaStatus: 'ready',
    cardSet: createLessonCardSet(IMAGE_SET_CREDENTIALS.id),
    ...fields,
  };
  const deletedSecrets: (string | null)[] = [];
  const handlers = [
    http.post(IMAGE_SETS_URL, () => HttpResponse.json(IMAGE_SET_CREDENTIALS, { status: 202 })),
    http.get(IMAGE_SET_URL, () => HttpResponse.json(imageSet)),
    http.post(`${IMAGE_SET_URL}/retry`, () =>
      HttpResponse.json(Object.assign(imageSet, { status: 'ready', error: null })),
    ),
    http.put<never, { cards: CardInput[] }>(`${IMAGE_SET_URL}/cards`, async ({ request }) => {
      imageSet.cards = (await request.json()).cards.map((card) =>
        createImageSetCard(card.text, card),
      );
      return HttpResponse.json(imageSet);
    }),
    http.delete(IMAGE_SET_URL, ({ request }) => {
      deletedSecrets.push(request.headers.get('X-Image-Set-Secret'));
      return new HttpResponse(null, { status: 204 });
    }),
  ];
  return { imageSet, deletedSecrets, handlers };
}

export const imageSetsHandlers = createImageSetServer().handlers;
