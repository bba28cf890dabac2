import type { ImageSet } from '@/api/generated';
import { useDraftStore } from '@/stores/imageSets/draft';

import { apiServer } from './apiServer';
import { createImageSetServer, IMAGE_SET_CREDENTIALS } from './handlers/imageSets';
import { renderApp } from './renderApp';

export const NEW_IMAGES_ROUTE = { name: 'Tabs', state: { routes: [{ name: 'NewImages' }] } };

export function serveImageSet(fields: Partial<ImageSet> = {}) {
  const server = createImageSetServer(fields);
  apiServer.use(...server.handlers);
  return server;
}

/** Starts the app on the draft's screen, with one photo that has been uploaded unless overridden. */
export function renderDraft(draft: Partial<ReturnType<typeof useDraftStore.getState>> = {}) {
  return renderApp({
    routes: [NEW_IMAGES_ROUTE, { name: 'ImageSetDraft' }],
    async arrange({ photoStore }) {
      const photos = [await photoStore.importPhoto('page-1')];
      useDraftStore.setState({
        photos,
        startedAt: Date.now(),
        credentials: IMAGE_SET_CREDENTIALS,
        ...draft,
      });
    },
  });
}
