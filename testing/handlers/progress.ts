import { http, HttpResponse } from 'msw';

import type { SyncRequest, SyncResponse } from '@/api/generated';

import { API_URL } from '../apiUrl';

export const SYNC_URL = `${API_URL}/progress/sync`;

/** Answers each sync with `records` once, and appends the requests that it receives to `requests`. */
export function createSyncHandler(
  records: SyncResponse['records'] = [],
  requests: SyncRequest[] = [],
) {
  return http.post<never, SyncRequest, SyncResponse>(SYNC_URL, async ({ request }) => {
    const body = await request.json();
    requests.push(body);
    return HttpResponse.json({
      records: records.slice(body.cursor),
      cursor: records.length,
      hasMore: false,
      rejectedOperationIds: [],
    });
  });
}

export const progressHandlers = [createSyncHandler()];
