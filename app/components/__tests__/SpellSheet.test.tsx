import { act, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { useState } from 'react';

import { useDownloadsStore } from '@/stores/downloads/store';

import { apiServer } from '../../../testing/apiServer';
import { API_URL } from '../../../testing/apiUrl';
import { createVoiceClips } from '../../../testing/fixtures/practice';
import {
  advanceTime,
  finishOutputs,
  installFakeTimers,
  listOutputs,
  press,
} from '../../../testing/practice';
import { renderScreen } from '../../../testing/render';
import { SpellSheet } from '../SpellSheet';

installFakeTimers();

function OpenSpellSheet({ text }) {
  const audio = createVoiceClips('word', 'word');
  const [word, setWord] = useState({ id: text, text, meaning: '意思', imageUrl: null, audio });
  return <SpellSheet word={word} onClose={() => setWord(null)} />;
}

async function renderSpelling(text, voiceTags = ['en-US']) {
  const arrange = ({ nativeAudio }) => (nativeAudio.voiceTags = voiceTags);
  const { nativeAudio } = await renderScreen(<OpenSpellSheet text={text} />, { arrange });
  await advanceTime();
  return nativeAudio;
}

function serveLetters(...mediaStatuses) {
  const letters = { u: createVoiceClips('u', 'u'), p: createVoiceClips('p', 'p') };
  apiServer.use(
    ...mediaStatuses.map((mediaStatus) =>
      http.get(
        `${API_URL}/media/letters`,
        () => HttpResponse.json({ mediaStatus, letters: mediaStatus === 'ready' ? letters : {} }),
        { once: true },
      ),
    ),
  );
}

describe('Spell', () => {
  it.each([
    ['banana', ['B.', 'A.', 'N.', 'A.', 'N.', 'A.']],
    ['a', ['A.']],
    ['I', ['I.']],
    ["o'clock", ['O.', 'C.', 'L.', 'O.', 'C.', 'K.']],
    ['ice cream', ['I.', 'C.', 'E.', 'C.', 'R.', 'E.', 'A.', 'M.']],
  ])('plays %s, its letter names and the word again', async (text, letterNames) => {
    const nativeAudio = await renderSpelling(text);
    await finishOutputs(nativeAudio, letterNames.length + 2);
    expect(listOutputs(nativeAudio)).toEqual(['word-female', ...letterNames, 'word-female']);
  });

  it('shows 7:30 and plays it once, since it has no letters', async () => {
    const nativeAudio = await renderSpelling('7:30');
    await finishOutputs(nativeAudio);
    expect(screen.getByText(':')).toBeOnTheScreen();
    expect(listOutputs(nativeAudio)).toEqual(['word-female']);
  });

  it('lights the letter being spoken', async () => {
    const nativeAudio = await renderSpelling('up');
    await finishOutputs(nativeAudio, 2);
    expect(screen.getByTestId('current-letter')).toHaveTextContent('P');
  });

  it('starts over on request', async () => {
    const nativeAudio = await renderSpelling('up');
    await finishOutputs(nativeAudio);
    await press('Spell it again');
    await finishOutputs(nativeAudio);
    expect(listOutputs(nativeAudio)).toEqual(['word-female', 'U.', 'word-female', 'U.']);
  });

  it('stops speaking when closed midway', async () => {
    const nativeAudio = await renderSpelling('up');
    await finishOutputs(nativeAudio);
    await press('Close');
    await advanceTime(10_000);
    expect([nativeAudio.utterance, listOutputs(nativeAudio)]).toEqual([
      null,
      ['word-female', 'U.'],
    ]);
  });

  it("waits for the server's letter clips on a phone without an English voice", async () => {
    serveLetters('pending', 'ready');
    const nativeAudio = await renderSpelling('up', ['zh-CN']);
    await finishOutputs(nativeAudio);
    await waitFor(() => expect(nativeAudio.outputs).toHaveLength(2));
    await finishOutputs(nativeAudio, 2);
    expect(listOutputs(nativeAudio)).toEqual([
      'word-female',
      'u-female',
      'p-female',
      'word-female',
    ]);
  });

  it('keeps the letter clips on the phone once it has needed them', async () => {
    serveLetters('ready');
    await renderSpelling('up', []);
    await waitFor(() => expect(useDownloadsStore.getState().letters).toBeDefined());
  });

  it("switches to the server's clips when the speech engine fails", async () => {
    serveLetters('ready');
    const nativeAudio = await renderSpelling('up');
    await finishOutputs(nativeAudio);
    await act(async () => nativeAudio.utterance.onError());
    await waitFor(() =>
      expect(listOutputs(nativeAudio)).toEqual(['word-female', 'U.', 'u-female']),
    );
  });

  it('lights the letters silently with neither a voice nor a connection', async () => {
    apiServer.use(http.get(`${API_URL}/media/letters`, () => HttpResponse.error()));
    const nativeAudio = await renderSpelling('up', []);
    await finishOutputs(nativeAudio);
    await waitFor(() => expect(listOutputs(nativeAudio)).toEqual(['word-female', 'word-female']));
    expect(screen.getByText(/Say the letters yourself/)).toBeOnTheScreen();
  });
});
