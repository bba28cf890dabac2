import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { AppState } from 'react-native';

import { startDownloads } from '@/stores/downloads/actions';
import { useDownloadsStore } from '@/stores/downloads/store';
import { setStoryPosition, setStoryStep } from '@/stores/progress/actions';
import { useProgressStore } from '@/stores/progress/store';
import { createStorySource } from '@/stores/stories';

import { apiServer } from '../../../../testing/apiServer';
import { API_URL } from '../../../../testing/apiUrl';
import { createStory, createUnrenderedStory } from '../../../../testing/fixtures/stories';
import { createStoryHandler } from '../../../../testing/handlers/stories';
import { pressButton } from '../../../../testing/interactions';
import { renderApp } from '../../../../testing/renderApp';

const routes = [{ name: 'StoryPlayer', params: { storyId: 'fox' } }];

const getProgress = () => useProgressStore.getState().progress.stories.fox;
const getSubtitles = () => within(screen.getByTestId('subtitles'));

async function renderPlayingStory(options = {}) {
  const services = await renderApp({ routes, ...options });
  await waitFor(() => expect(services.nativeVideo.getLatestPlayer().playing).toBe(true));
  return { ...services, video: services.nativeVideo.getLatestPlayer() };
}

beforeEach(() => useDownloadsStore.setState({}, true));

describe('playback', () => {
  it('shows the current sentence with its translation and highlights the spoken word', async () => {
    const { video } = await renderPlayingStory();
    act(() => video.advanceTo(3600));
    await pressButton('Pause');

    expect(getSubtitles().getByTestId('current-word')).toHaveTextContent('sees');
    expect(getSubtitles().getByText('他看见了葡萄。')).toBeOnTheScreen();
  });

  it('skips to the next sentence', async () => {
    const { video } = await renderPlayingStory();
    await pressButton('Next sentence');
    expect(video.currentTime).toBe(3);
  });

  it('seeks to where the scrubber is released', async () => {
    const { video } = await renderPlayingStory();
    fireEvent(screen.getByLabelText('Position in the story'), 'slidingComplete', 6200);
    expect(video.currentTime).toBe(6.2);
  });

  it('plays slowly', async () => {
    const { video } = await renderPlayingStory();
    await pressButton('Speed: Normal');
    expect(video.playbackRate).toBe(0.75);
  });

  it("continues from the same word in the other voice's video", async () => {
    const { video, nativeVideo } = await renderPlayingStory();
    act(() => video.advanceTo(3600));
    await pressButton('Voice: Female');

    await waitFor(() =>
      expect(nativeVideo.getLatestPlayer()).toMatchObject({
        uri: `${API_URL}/media/fox-male.mp4`,
        currentTime: 7,
        playing: true,
      }),
    );
  });

  it("hides the voice choice for an editor's video", async () => {
    apiServer.use(createStoryHandler((id) => createStory(id, { hasVoiceChoice: false })));
    await renderPlayingStory();
    expect(screen.queryByRole('button', { name: /^Voice/ })).toBeNull();
  });

  it('saves the position on pause', async () => {
    const { video } = await renderPlayingStory();
    act(() => video.advanceTo(3600));
    await pressButton('Pause');
    expect(getProgress()?.lastPositionMs).toBe(3600);
  });

  it('resumes at the sentence of the saved position', async () => {
    const { video } = await renderPlayingStory({ arrange: () => setStoryPosition('fox', 3600) });
    expect(video.currentTime).toBe(3);
  });

  it('counts its playback as practice time', async () => {
    const { video } = await renderPlayingStory();
    const startTime = Date.now();
    const clock = jest.spyOn(Date, 'now');
    for (const elapsedMs of [15_000, 30_000]) {
      clock.mockReturnValue(startTime + elapsedMs);
      act(() => video.advanceTo(elapsedMs / 10));
    }
    clock.mockRestore();

    const [session] = Object.values(useProgressStore.getState().progress.sessions);
    expect(session?.durationMs).toBeGreaterThanOrEqual(30_000);
  });

  it('pauses and spells a tapped word', async () => {
    const { video, nativeAudio } = await renderPlayingStory();
    fireEvent.press(getSubtitles().getByRole('button', { name: 'hungry.' }));

    await waitFor(() =>
      expect(nativeAudio.outputs).toEqual([`${API_URL}/media/hungry-female.m4a`]),
    );
    expect(video.playing).toBe(false);
  });

  it('plays from a sentence of the transcript', async () => {
    const { video } = await renderPlayingStory();
    await pressButton('Full text');
    await pressButton('Play from: He walks away.');
    expect(video.currentTime).toBe(6);
  });
});

describe('in the background', () => {
  const { currentState } = AppState;
  afterEach(() => {
    AppState.currentState = currentState;
    focusManager.setFocused(true);
  });

  it('pauses a video that is still buffering', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const { video } = await renderPlayingStory();
    act(() => video.setStatus('loading'));

    act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('background')));

    expect(video.playing).toBe(false);
  });

  it('does not start a story whose narration arrives', async () => {
    AppState.currentState = 'background';

    await renderApp({ routes });

    expect(await screen.findByRole('button', { name: 'Play', disabled: false })).toBeOnTheScreen();
  });
});

describe('steps', () => {
  it('stays on a step when the video ends, and advances on a tap', async () => {
    const { video } = await renderPlayingStory();
    act(() => video.finish());
    expect(getProgress()?.step).toBe(1);

    await pressButton('Next step');
    expect(getProgress()?.step).toBe(2);
  });

  it('offers to start over while the video plays', async () => {
    const { video } = await renderPlayingStory();
    act(() => video.advanceTo(3600));
    await pressButton('Start over');
    expect(video.currentTime).toBe(0);
  });

  it('reads along sentence by sentence in step 2', async () => {
    await renderApp({ routes, arrange: () => setStoryStep('fox', 2) });
    await pressButton('Read along');
    expect(await screen.findByText('Card 1 of 3')).toBeOnTheScreen();
  });

  it('reads hands-free in step 2', async () => {
    const { nativeAudio } = await renderApp({ routes, arrange: () => setStoryStep('fox', 2) });
    await pressButton('Hands-free');
    await pressButton('Start');
    await waitFor(() =>
      expect(nativeAudio.outputs).toEqual([`${API_URL}/media/sentence-0-0-female.m4a`]),
    );
  });

  it('follows at full speed in step 3', async () => {
    const { nativeVideo } = await renderApp({ routes, arrange: () => setStoryStep('fox', 3) });
    await pressButton('Speed: Normal');
    await pressButton('Speak along');
    await waitFor(() =>
      expect(nativeVideo.getLatestPlayer()).toMatchObject({ playing: true, playbackRate: 1 }),
    );
  });

  it('reads a whole scene at a time in step 4', async () => {
    await renderApp({ routes, arrange: () => setStoryStep('fox', 4) });
    await pressButton('Read aloud');
    expect(await screen.findByRole('radio', { name: 'Paragraph' })).toBeChecked();
  });

  it('forces the subtitles and the transcript off in step 5', async () => {
    await renderApp({ routes, arrange: () => setStoryStep('fox', 5) });
    expect(await screen.findByRole('switch', { name: 'Subtitles' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Full text' })).toBeDisabled();
    expect(screen.queryByText('hungry.')).toBeNull();
  });

  it('revisits an earlier step without lowering the progress', async () => {
    await renderApp({ routes, arrange: () => setStoryStep('fox', 5) });
    fireEvent.press(await screen.findByRole('tab', { name: /^Step 1/ }));
    await pressButton('Next step');
    expect(screen.getByRole('tab', { name: /^Step 2/ })).toBeSelected();
    expect(getProgress()?.step).toBe(5);
  });
});

describe('media', () => {
  it('plays the audio first and switches to the video between two sentences', async () => {
    const story = createStory('fox');
    const female = { ...story.narrations.female!, videoUrl: null };
    const responses = [
      createStory('fox', {
        narrations: { female, male: null },
        mediaStatus: 'pending',
        videoStatus: 'pending',
      }),
    ];
    apiServer.use(createStoryHandler(() => responses.pop() ?? story));
    const { video: audio, nativeVideo } = await renderPlayingStory();
    await waitFor(() => expect(screen.getByRole('button', { name: /^Voice/ })).toBeEnabled());
    expect(nativeVideo.getLatestPlayer().uri).toMatch(/fox-female\.m4a$/);

    act(() => audio.advanceTo(2100));

    await waitFor(() =>
      expect(nativeVideo.getLatestPlayer()).toMatchObject({ currentTime: 2.1, playing: true }),
    );
    expect(nativeVideo.getLatestPlayer().uri).toMatch(/fox-female\.mp4$/);
  });

  it('requests the render of a new story and shows that it is preparing', async () => {
    const requestRender = jest.fn(() => HttpResponse.json({ mediaStatus: 'pending' }));
    apiServer.use(
      createStoryHandler(createUnrenderedStory),
      http.post(`${API_URL}/media/renders`, requestRender),
    );
    await renderApp({ routes });

    expect(await screen.findByText('Getting the story ready…')).toBeOnTheScreen();
    expect(requestRender).toHaveBeenCalledTimes(1);
  });

  it('offers a retry when the render fails', async () => {
    apiServer.use(createStoryHandler((id) => createUnrenderedStory(id, 'failed')));
    await renderApp({ routes });
    await screen.findByText('The story is not ready');

    apiServer.use(createStoryHandler(createStory));
    await pressButton('Try again');

    expect(await screen.findByText('Watch the story')).toBeOnTheScreen();
  });

  it('plays a downloaded story from the device while offline', async () => {
    const story = createStory('fox');
    const content = { document: story, mediaUrls: ['/media/fox-female.mp4'], contentVersion: 'v1' };
    const source = { ...createStorySource(story), loadContent: async () => content };
    apiServer.use(http.get(`${API_URL}/stories/fox`, () => HttpResponse.error()));

    const { video } = await renderPlayingStory({
      arrange: ({ fileStore }) => startDownloads(fileStore, [source]),
    });

    expect(video.uri).toMatch(/^file:/);
  });
});
