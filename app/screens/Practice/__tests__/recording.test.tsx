import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { CARDS } from '../../../../testing/fixtures/practice';
import {
  advanceTime,
  checkUnit,
  installFakeTimers,
  listOutputs,
  press,
  recordAttempt,
  renderPractice,
} from '../../../../testing/practice';

installFakeTimers();

async function tapWaveform(name, fraction) {
  fireEvent(screen.getByRole('slider', { name }), 'layout', {
    nativeEvent: { layout: { width: 200 } },
  });
  await advanceTime();
  act(() => fireGestureHandler(getByGestureTestId(name), [{ x: 200 * fraction }]));
  await advanceTime();
}

/** Lists what has been audible since the model that a card plays on opening. */
function listLaterOutputs(nativeAudio) {
  return listOutputs(nativeAudio).slice(1);
}

/** Records 2 s of silence, 2 s of speech and 3 s of silence. */
async function openCompare(card = CARDS.offer) {
  const context = await renderPractice([card]);
  context.nativeAudio.speechRanges = [[2000, 4000]];
  await recordAttempt(7000);
  return context;
}

describe('recording', () => {
  it('starts one recorder on a double tap', async () => {
    const { nativeAudio } = await renderPractice([CARDS.apple]);
    const button = screen.getByRole('button', { name: 'My turn' });
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(100);
    expect(nativeAudio.recorders).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Stop' })).toBeVisible();
  });

  it('is not stopped by the second tap of a double tap', async () => {
    const { nativeAudio } = await renderPractice([CARDS.apple]);
    await press('My turn');
    await advanceTime(200);
    await press('Stop');
    expect(nativeAudio.recorders[0].isRecording).toBe(true);
  });

  it('counts down and stops by itself at 60 s', async () => {
    await renderPractice([CARDS.apple]);
    await press('My turn');
    await advanceTime(55_000);
    expect(screen.getByText('5 s left')).toBeVisible();
    await advanceTime(5000);
    expect(screen.getByText('60.0 s')).toBeVisible();
  });

  it('opens Compare with what was recorded when the app is backgrounded', async () => {
    const { nativeAudio } = await renderPractice([CARDS.apple]);
    await press('My turn');
    await advanceTime(1500);
    act(() => nativeAudio.enterBackground());
    await advanceTime();
    expect(screen.getByText('1.5 s')).toBeVisible();
  });

  it('releases the microphone when the screen closes', async () => {
    const { nativeAudio } = await renderPractice([CARDS.apple]);
    await press('My turn');
    screen.unmount();
    await advanceTime();
    expect(nativeAudio.recorders[0].isReleased).toBe(true);
  });

  it('says so when the recording fails', async () => {
    const { nativeAudio } = await renderPractice([CARDS.apple]);
    await press('My turn');
    nativeAudio.recorders[0].shouldFailOnStop = true;
    await advanceTime(500);
    await press('Stop');
    expect(screen.getByText(/That did not record/)).toBeOnTheScreen();
  });

  it('keeps the last five, and replays one of them', async () => {
    const { nativeAudio, recordingFiles } = await renderPractice([CARDS.apple]);
    await recordAttempt(500);
    for (let count = 2; count <= 6; count += 1) await recordAttempt(500 * count, 'Record again');
    await press('My recordings (5)');
    fireEvent.press(screen.getByText('1.0 s'));
    await advanceTime(300);
    await press('Play my recording');
    expect(recordingFiles.fileNames.has('recording-1.m4a')).toBe(false);
    expect(listLaterOutputs(nativeAudio)).toEqual(['recording-2']);
  });
});

describe('with the microphone denied', () => {
  const arrange = ({ nativeAudio }) => (nativeAudio.permission = 'denied');

  it('offers Settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderPractice([CARDS.apple], { arrange });
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalled();
  });

  it('still plays the model', async () => {
    const { nativeAudio } = await renderPractice([CARDS.apple], { arrange });
    await press('My turn');
    await press('Listen');
    expect(listLaterOutputs(nativeAudio)).toEqual(['w1-female']);
  });
});

describe('Compare', () => {
  it("plays from a tap on the child's waveform and highlights the word there", async () => {
    const { nativeAudio } = await openCompare();
    await tapWaveform('My waveform', 0.45);
    expect(nativeAudio.getActivePlayer()).toMatchObject({
      source: expect.stringContaining('recording-1'),
      positionMs: 3150,
    });
    expect(screen.getByTestId('current-word')).toHaveTextContent('an');
  });

  it('snaps a tap in the silence to the nearest word', async () => {
    const { nativeAudio } = await openCompare();
    await tapWaveform('My waveform', 0.1);
    expect(nativeAudio.getActivePlayer().positionMs).toBe(2000);
    expect(screen.getByTestId('current-word')).toHaveTextContent('Here');
  });

  it("plays from a tap on the model's waveform", async () => {
    const { nativeAudio } = await openCompare();
    await tapWaveform('Teacher’s waveform', 0.3);
    expect(listLaterOutputs(nativeAudio)).toEqual(['s1-female']);
    expect(screen.getByTestId('current-word')).toHaveTextContent('is');
  });

  it('highlights nothing until the speech starts', async () => {
    const { nativeAudio } = await openCompare();
    await press('Play my recording');
    await act(async () => nativeAudio.getActivePlayer().advanceTo(1700));
    await advanceTime(100);
    expect(screen.queryByTestId('current-word')).toBeNull();
    await advanceTime(200);
    expect(screen.getByTestId('current-word')).toHaveTextContent('Here');
  });

  it('plays one word of the model and then of the child', async () => {
    const { nativeAudio } = await openCompare();
    await press('an');
    expect(nativeAudio.getActivePlayer().positionMs).toBe(780);
    await advanceTime(700);
    expect(nativeAudio.getActivePlayer().positionMs).toBe(2880);
    expect(listLaterOutputs(nativeAudio)).toEqual(['s1-female', 'recording-1']);
  });

  it('compares a paragraph sentence by sentence', async () => {
    const { nativeAudio } = await renderPractice([CARDS.paragraph], { stage: 'mastered' });
    await recordAttempt();
    await press('Hear both');
    await advanceTime(10_000);
    expect(listLaterOutputs(nativeAudio)).toEqual([
      'p1-female',
      'recording-1',
      'p1-female',
      'recording-1',
    ]);
  });

  it('prompts another try after silence, without blocking Checked', async () => {
    const { nativeAudio } = await renderPractice([CARDS.offer]);
    nativeAudio.speechRanges = [];
    await recordAttempt();
    expect(screen.getByText('I couldn’t hear you.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Checked' })).toBeEnabled();
  });

  it('notices a try that is quicker than the last', async () => {
    const { nativeAudio } = await openCompare();
    nativeAudio.speechRanges = [[300, 1800]];
    await recordAttempt(2100, 'Record again');
    expect(screen.getByText('Quicker than your last try!')).toBeVisible();
  });
});

describe('marks', () => {
  it('Checked marks the card and moves on', async () => {
    const { listMarks } = await renderPractice([CARDS.apple, CARDS.pen]);
    await checkUnit();
    expect(listMarks()).toEqual([['w1', 'checked']]);
    expect(screen.getByText('Card 2 of 2')).toBeVisible();
  });

  it('Again marks the card and stays on it', async () => {
    const { listMarks } = await openCompare();
    await press('Again');
    expect(listMarks()).toEqual([['s1', 'again']]);
    expect(screen.getByRole('button', { name: 'My turn' })).toBeVisible();
  });

  it('Record again marks nothing', async () => {
    const { listMarks } = await openCompare();
    await recordAttempt(500, 'Record again');
    expect(listMarks()).toEqual([]);
  });

  it('a recording is marked only once', async () => {
    await openCompare();
    await press('Again');
    await press('My recordings (1)');
    fireEvent.press(screen.getByText('7.0 s'));
    await advanceTime(300);
    expect(screen.queryByRole('button', { name: 'Checked' })).toBeNull();
  });

  it('the last card leads to the completion screen', async () => {
    const { onClose } = await renderPractice([CARDS.apple]);
    await checkUnit();
    expect(screen.getByText('You checked 1 card.')).toBeVisible();
    await press('Done');
    expect(onClose).toHaveBeenCalled();
  });
});
