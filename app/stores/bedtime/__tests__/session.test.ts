import { waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { configureApi } from '@/api/client';

import { apiServer } from '../../../../testing/apiServer';
import { API_URL } from '../../../../testing/apiUrl';
import { createFakeServices } from '../../../../testing/fakes';
import {
  createStory,
  createUnrenderedStory,
  STORY_SUMMARIES,
} from '../../../../testing/fixtures/stories';
import { createStoryHandler } from '../../../../testing/handlers/stories';
import { BedtimeSession } from '../session';

const MINUTE_MS = 60_000;

let session: BedtimeSession;

function createSession(storyIndex = 0) {
  const { createAudioPlayer, fileStore, nativeAudio } = createFakeServices();
  const dependencies = { player: createAudioPlayer(), fileStore, resolveMediaUri: String };
  session = new BedtimeSession(dependencies, STORY_SUMMARIES[storyIndex]!, 0);
  return nativeAudio.players[0]!;
}

async function startSession(storyIndex = 0) {
  const native = createSession(storyIndex);
  await waitFor(() => expect(native.playing).toBe(true));
  await waitFor(() => expect(session.store.getState().playlist).toHaveLength(4));
  return native;
}

/** Moves the wall clock without firing any timer, as on a locked Android phone. */
function advanceClock(durationMs: number) {
  const now = Date.now() + durationMs;
  jest.spyOn(Date, 'now').mockReturnValue(now);
}

beforeEach(() => {
  configureApi({ apiUrl: API_URL, readToken: async () => 'token', onUnauthorized: jest.fn() });
});

afterEach(() => {
  session.release();
  jest.restoreAllMocks();
});

it('pauses on the next status event when the clock jumps past the timer', async () => {
  const native = await startSession();
  session.setTimer(15);
  advanceClock(16 * MINUTE_MS);
  expect(native.playing).toBe(true);

  native.advanceTo(1000);

  expect(native.playing).toBe(false);
});

it('does not interrupt audio that started while its story loaded', async () => {
  const { createAudioPlayer, fileStore } = createFakeServices();
  const dependencies = { player: createAudioPlayer(), fileStore, resolveMediaUri: String };
  session = new BedtimeSession(dependencies, STORY_SUMMARIES[0]!, 0);
  const otherPlayer = createAudioPlayer();

  otherPlayer.load('card.m4a');
  otherPlayer.play();

  await waitFor(() => expect(session.store.getState().isPreparing).toBe(false));
  expect(otherPlayer.getStatus().isPlaying).toBe(true);
});

it('fades out before the deadline', async () => {
  const native = await startSession();
  advanceClock(0);
  session.setTimer(15);
  advanceClock(15 * MINUTE_MS - 15_000);

  native.advanceTo(1000);

  expect(native.volume).toBe(0.5);
});

it('runs the timer again at full volume when played after the deadline', async () => {
  const native = await startSession();
  session.setTimer(15);
  advanceClock(15 * MINUTE_MS - 3000);
  native.advanceTo(1000);
  advanceClock(MINUTE_MS);
  native.advanceTo(1100);

  session.togglePlayback();

  await waitFor(() => expect(native).toMatchObject({ playing: true, volume: 1 }));
  expect(session.store.getState().timer?.deadline).toBe(Date.now() + 15 * MINUTE_MS);
});

it('does not start the next story after the deadline', async () => {
  const native = await startSession();
  session.setTimer(15);
  advanceClock(16 * MINUTE_MS);

  native.finish();

  expect(session.store.getState().story.id).toBe('fox');
});

it('does not start a story that loads after the deadline', async () => {
  const native = await startSession();
  session.setTimer(15);
  apiServer.use(
    createStoryHandler((id) => {
      advanceClock(16 * MINUTE_MS);
      return createStory(id);
    }),
  );

  session.playStory(STORY_SUMMARIES[3]!);

  await waitFor(() => expect(native.source).toBe('/media/wind-female.m4a'));
  expect(session.player.getStatus().isPlaying).toBe(false);
});

it('continues with the next story and shows it on the lock screen', async () => {
  const native = await startSession();

  native.finish();

  await waitFor(() =>
    expect(native).toMatchObject({ source: '/media/crow-female.m4a', playing: true }),
  );
  expect(native.lockScreenMetadata).toMatchObject({ title: 'The crow', artist: 'Clever Animals' });
});

it('stops at the end of the book', async () => {
  const native = await startSession(3);

  native.finish();

  expect(session.store.getState()).toMatchObject({ story: { id: 'wind' }, isPreparing: false });
});

it('requests the render of the next two stories while the first plays', async () => {
  const requestedIds: string[] = [];
  apiServer.use(
    createStoryHandler((id) => (id === 'fox' ? createStory(id) : createUnrenderedStory(id))),
    http.post<never, { storyId: string }>(`${API_URL}/media/renders`, async ({ request }) => {
      requestedIds.push((await request.json()).storyId);
      return HttpResponse.json({ mediaStatus: 'pending' });
    }),
  );
  const native = await startSession();

  native.advanceTo(100);

  await waitFor(() => expect([...requestedIds].sort()).toEqual(['ant', 'crow']));
});

it('waits for the narration of a story that was never rendered', async () => {
  const responses = [createUnrenderedStory('fox')];
  apiServer.use(createStoryHandler((id) => responses.pop() ?? createStory(id)));

  const native = await startSession();

  expect(native.source).toBe('/media/fox-female.m4a');
});

it('stops waiting for a narration after a minute', async () => {
  apiServer.use(
    createStoryHandler((id) => {
      advanceClock(MINUTE_MS);
      return createUnrenderedStory(id);
    }),
  );

  createSession();

  await waitFor(() => expect(session.store.getState().error).not.toBeNull());
});

it('loads the story again when played after a failure', async () => {
  apiServer.use(http.get(`${API_URL}/stories/fox`, () => HttpResponse.error(), { once: true }));
  const native = createSession();
  await waitFor(() => expect(session.store.getState().error).not.toBeNull());

  session.togglePlayback();

  await waitFor(() => expect(native.playing).toBe(true));
});
