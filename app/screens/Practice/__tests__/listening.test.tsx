import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { apiServer } from '../../../../testing/apiServer';
import { CARDS } from '../../../../testing/fixtures/practice';
import {
  advanceTime,
  checkUnit,
  finishOutputs,
  installFakeTimers,
  listOutputs,
  press,
  renderPractice,
} from '../../../../testing/practice';

installFakeTimers();

async function playTo(nativeAudio, positionMs) {
  await act(async () => nativeAudio.getActivePlayer().advanceTo(positionMs));
  await advanceTime(100);
}

describe('listening', () => {
  it('plays a loaded card without a request or a replace', async () => {
    const { nativeAudio } = await renderPractice([CARDS.offer]);
    await finishOutputs(nativeAudio);
    const replace = jest.spyOn(nativeAudio.players[0], 'replace');
    const onRequest = jest.fn();
    apiServer.events.on('request:start', onRequest);

    await press('Listen');

    apiServer.events.removeListener('request:start', onRequest);
    expect(listOutputs(nativeAudio)).toEqual(['s1-female', 's1-female']);
    expect([replace.mock.calls, onRequest.mock.calls]).toEqual([[], []]);
  });

  it('highlights the word being spoken', async () => {
    const { nativeAudio } = await renderPractice([CARDS.offer]);
    await playTo(nativeAudio, 900);
    expect(screen.getByTestId('current-word')).toHaveTextContent('an');
  });

  it("highlights a word of a card's second sentence", async () => {
    const { nativeAudio } = await renderPractice([CARDS.paragraph], { stage: 'mastered' });
    await playTo(nativeAudio, CARDS.paragraph.audio.female.timings.at(-1).startMs);
    const lastToken = CARDS.paragraph.sentences.at(-1).tokens.at(-1);
    expect(screen.getByTestId('current-word')).toHaveTextContent(lastToken.text);
  });

  it.each([
    ['preview', 0.75],
    ['review', 1],
  ])('in the %s stage starts at rate %d', async (stage, expectedRate) => {
    const { nativeAudio } = await renderPractice([CARDS.offer], { stage });
    expect(nativeAudio.players[0].rate).toBe(expectedRate);
  });

  it('continues from the same word when the speed changes', async () => {
    const { nativeAudio } = await renderPractice([CARDS.offer]);
    await playTo(nativeAudio, 900);
    await press('Slow', 'radio');
    expect(nativeAudio.getActivePlayer()).toMatchObject({ rate: 0.75, positionMs: 900 });
    expect(screen.getByTestId('current-word')).toHaveTextContent('an');
  });

  it('continues from the same word when the voice changes', async () => {
    const { nativeAudio } = await renderPractice([CARDS.offer]);
    await playTo(nativeAudio, 900);
    await press('Male', 'radio');
    expect(nativeAudio.getActivePlayer()).toMatchObject({
      source: expect.stringContaining('s1-male'),
      positionMs: 1000,
    });
    expect(screen.getByTestId('current-word')).toHaveTextContent('an');
  });

  it('plays the first card by itself', async () => {
    const { nativeAudio } = await renderPractice([CARDS.apple]);
    expect(listOutputs(nativeAudio)).toEqual(['w1-female']);
  });

  it('does not start a card in the background', async () => {
    const { currentState } = AppState;
    AppState.currentState = 'background';
    const { nativeAudio } = await renderPractice([CARDS.apple]);
    AppState.currentState = currentState;
    expect(nativeAudio.outputs).toEqual([]);
  });

  it('plays the next card by itself', async () => {
    const { nativeAudio } = await renderPractice([CARDS.apple, CARDS.pen]);
    await press('Next');
    expect(listOutputs(nativeAudio)).toEqual(['w1-female', 'w2-female']);
  });

  it('says so when the clip fails, and recovers on the next tap', async () => {
    const { nativeAudio } = await renderPractice([CARDS.offer]);
    await act(async () => nativeAudio.players[0].fail());
    expect(screen.getByText(/The sound did not load/)).toBeVisible();
    await press('Listen');
    expect(screen.queryByText(/The sound did not load/)).toBeNull();
  });

  it('shows the meaning under each word of a photo card without a translation', async () => {
    await renderPractice([{ ...CARDS.offer, imageSetId: 'set', translation: null }]);
    expect(screen.getByText('苹果')).toBeVisible();
  });

  it('hides the translation on request', async () => {
    await renderPractice([CARDS.apple]);
    await press('Hide Chinese');
    expect(screen.queryByText('苹果')).toBeNull();
  });

  it('reports the time spent and frees its players on leaving', async () => {
    const { nativeAudio, onActiveTime } = await renderPractice([CARDS.offer]);
    await advanceTime(1600);
    await finishOutputs(nativeAudio);
    await advanceTime(60_000);
    screen.unmount();
    expect(onActiveTime.mock.calls).toEqual([[1600]]);
    expect(nativeAudio.players.every(({ isReleased }) => isReleased)).toBe(true);
  });
});

describe('modes', () => {
  it('disables the modes that a word card has nothing for', async () => {
    await renderPractice([CARDS.apple]);
    expect(screen.getByRole('radio', { name: 'Sentence' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Paragraph' })).toBeDisabled();
  });

  it("plays the card's whole passage in paragraph mode", async () => {
    const { nativeAudio } = await renderPractice([CARDS.offer, CARDS.thanks]);
    await press('Paragraph', 'radio');
    expect(screen.getByText('Thank')).toBeVisible();
    expect(listOutputs(nativeAudio)).toEqual(['s1-female', 'talk-female']);
  });

  it('plays a sentence from a clip of its own, so nothing of the next one is heard', async () => {
    const { nativeAudio } = await renderPractice([CARDS.paragraph]);
    expect(listOutputs(nativeAudio)).toEqual(['p1-0-female']);
  });

  it('checks a paragraph when each of its sentences is checked', async () => {
    const { listMarks } = await renderPractice([CARDS.paragraph]);
    await checkUnit();
    expect(listMarks()).toEqual([]);
    await checkUnit();
    expect(listMarks()).toEqual([['p1', 'checked']]);
  });

  it('returns to a skipped sentence before checking the paragraph', async () => {
    const { listMarks } = await renderPractice([CARDS.paragraph]);
    await press('Next');
    await checkUnit();
    expect(screen.getByText('Sentence 1 of 2')).toBeVisible();
    expect(listMarks()).toEqual([]);
  });

  it('neither keeps word attempts on a sentence nor lets them check it', async () => {
    const { listMarks, recordingFiles } = await renderPractice([CARDS.thanks]);
    await press('Word', 'radio');
    await checkUnit();
    await checkUnit();
    expect(screen.getByRole('radio', { name: 'Sentence' })).toBeChecked();
    expect([listMarks(), recordingFiles.fileNames.size]).toEqual([[], 0]);
  });
});

describe('text visibility', () => {
  it('shows first letters in review', async () => {
    await renderPractice([CARDS.apple], { stage: 'review' });
    expect(screen.getByRole('button', { name: 'a…' })).toBeVisible();
  });

  it('shows only the translation in consolidate', async () => {
    await renderPractice([CARDS.apple], { stage: 'consolidate' });
    expect(screen.queryByLabelText(/^a(pple|…)$/)).toBeNull();
    expect(screen.getByText('苹果')).toBeVisible();
  });

  it('stops at first letters for a card with no image or translation', async () => {
    await renderPractice([CARDS.thanks], { stage: 'consolidate' });
    expect(screen.getByRole('button', { name: 'T…' })).toBeVisible();
  });

  it('reveals the text only while the button is held', async () => {
    await renderPractice([CARDS.apple], { stage: 'consolidate' });
    fireEvent(screen.getByRole('button', { name: 'Hold to peek' }), 'pressIn');
    expect(screen.getByText('apple')).toBeVisible();
    fireEvent(screen.getByRole('button', { name: 'Hold to peek' }), 'pressOut');
    expect(screen.queryByText('apple')).toBeNull();
  });

  it('lets the child show the text in any stage', async () => {
    await renderPractice([CARDS.apple], { stage: 'consolidate' });
    await press('Show words');
    expect(screen.getByText('apple')).toBeVisible();
  });

  it('does not play a card that is to be recited', async () => {
    const { nativeAudio } = await renderPractice([CARDS.apple, CARDS.pen], {
      stage: 'consolidate',
    });
    await press('Next');
    expect(nativeAudio.outputs).toEqual([]);
  });
});

describe('spoken instructions', () => {
  it('speaks the instruction', async () => {
    const { nativeAudio } = await renderPractice([CARDS.apple]);
    await press('Read this aloud');
    expect(nativeAudio.outputs.at(-1)).toBe('Listen first. Tap a word to hear it spelled.');
  });

  it('has no button on a phone without that voice', async () => {
    await renderPractice([CARDS.apple], {
      arrange: ({ nativeAudio }) => (nativeAudio.voiceTags = []),
    });
    expect(screen.queryByRole('button', { name: 'Read this aloud' })).toBeNull();
  });
});

describe('a card without audio', () => {
  const createCard = (mediaStatus) => ({ ...CARDS.apple, audio: null, mediaStatus });

  it('shows that the audio is being prepared', async () => {
    await renderPractice([createCard('pending')]);
    expect(screen.getByText('Getting the sound ready…')).toBeVisible();
  });

  it('offers a retry after a failed render', async () => {
    const onRetryMedia = jest.fn();
    await renderPractice([createCard('failed')], { onRetryMedia });
    await press('Try again');
    expect(onRetryMedia).toHaveBeenCalled();
  });

  it('says when the phone is offline', async () => {
    await renderPractice([createCard('pending')]);
    act(() => onlineManager.setOnline(false));
    expect(screen.getByText('Offline, try later')).toBeVisible();
  });
});
