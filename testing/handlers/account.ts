import { http, HttpResponse } from 'msw';

import { API_URL } from '../apiUrl';

export const TEST_ACCOUNT = {
  id: '00000000-0000-4000-8000-0000000000a1',
  email: 'parent@example.com',
};

export const TEST_CHILD = {
  id: '00000000-0000-4000-8000-0000000000c1',
  nickname: 'Lele',
  grade: 3,
  avatar: 'panda',
  textbookId: null,
  createdAt: '2027-01-01T00:00:00Z',
};

const NEW_CHILD_ID = '00000000-0000-4000-8000-0000000000c9';

/** Serves the children routes from a list. Pass the result, spread, to `apiServer.use`. */
export function createChildHandlers(...overrides) {
  let children = overrides.map((fields) => ({ ...TEST_CHILD, ...fields }));
  return [
    http.get(`${API_URL}/children`, () => HttpResponse.json(children)),
    http.post(`${API_URL}/children`, async ({ request }) => {
      const child = { ...TEST_CHILD, ...(await request.json()), id: NEW_CHILD_ID };
      children = [...children, child];
      return HttpResponse.json(child, { status: 201 });
    }),
    http.patch(`${API_URL}/children/:id`, async ({ request, params }) => {
      const child = children.find(({ id }) => id === params.id);
      return HttpResponse.json(Object.assign(child, await request.json()));
    }),
    http.delete(`${API_URL}/children/:id`, ({ params }) => {
      children = children.filter(({ id }) => id !== params.id);
      return new HttpResponse(null, { status: 204 });
    }),
  ];
}

/** Serves a subscription with `status`, which a submitted receipt turns into a trial. */
export function createSubscriptionHandlers(initialStatus) {
  let status = initialStatus;
  return [
    http.get(`${API_URL}/subscription`, () =>
      HttpResponse.json({
        status,
        productId: status === 'none' ? null : 'myna.yearly',
        expiresAt: status === 'none' ? null : '2999-01-17T12:00:00Z',
        isTrialEligible: status === 'none',
      }),
    ),
    http.post(`${API_URL}/subscription/receipts`, () => {
      status = 'trial';
      return HttpResponse.json({ id: 'receipt', status: 'verified', rejectionReason: null });
    }),
  ];
}

/** By default the account has an active subscription and one child, without a textbook. */
export const accountHandlers = [
  http.get(`${API_URL}/account`, () => HttpResponse.json(TEST_ACCOUNT)),
  http.get(`${API_URL}/children`, () => HttpResponse.json([TEST_CHILD])),
  http.get(`${API_URL}/passkeys`, () => HttpResponse.json([])),
  http.get(`${API_URL}/subscription`, () =>
    HttpResponse.json({
      status: 'active',
      productId: 'myna.yearly',
      expiresAt: '2999-01-17T12:00:00Z',
      isTrialEligible: false,
    }),
  ),
];
