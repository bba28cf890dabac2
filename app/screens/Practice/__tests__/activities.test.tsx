import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { CARDS } from '../../../../testing/fixtures/practice';
import { pressSystemBack } from '../../../../testing/navigation';
import {
  advanceTime,
  finishOutputs,
  installFakeTimers,
  listOutputs,
  press,
  renderActivity,
  renderPractice,
} from '../../../../testing/practice';
import { Dictation } from '../Dictation/Dictation';
import { HandsFreeSession } from '../HandsFree/HandsFreeSession';
import { ListenToAll } from '../ListenToAll/ListenToAll';
import { RolePlay } from '../RolePlay/RolePlay';

installFakeTimers();

/** The fake microphone hears speech from 0.3 to 1.8 s; the recording ends 3.4 s after that. */
const TURN_MS = 5200;

function pressMark(cardText, name) {
  fireEvent.press(within(screen.getByLabelText(cardText)).getByRole('radio', { name }));
}

describe('listen to all', () => {
  const cards = [CARDS.apple, CARDS.pen];

  it('plays each card once and stops', async () => {
    const { nativeAudio } = await renderActivity(ListenToAll, cards);
    await finishOutputs(nativeAudio, 2);
    expect(listOutputs(nativeAudio)).toEqual(['w1-female', 'w2-female']);
    expect(screen.getByRole('button', { name: 'Play' })).toBeVisible();
  });

  it.each([
    ['3 times', 6],
    ['Loop', 7],
  ])('set to "%s" has started %i clips after six have ended', async (option, expectedCount) => {
    const { nativeAudio } = await renderActivity(ListenToAll, cards);
    await press(option, 'radio');
    await finishOutputs(nativeAudio, 6);
    expect(nativeAudio.outputs).toHaveLength(expectedCount);
  });

  it('continues with the screen locked and no timer firing', async () => {
    const { nativeAudio } = await renderActivity(ListenToAll, cards);
    nativeAudio.enterBackground();
    await act(async () => nativeAudio.finishOutput());
    expect(nativeAudio.getActivePlayer().lockScreenMetadata).toEqual({
      title: 'pen',
      artist: 'Hello!',
    });
  });

  it('counts no practice time with the screen locked', async () => {
    const { nativeAudio, onActiveTime } = await renderActivity(ListenToAll, cards);
    const { currentState } = AppState;
    AppState.currentState = 'background';
    await advanceTime(400);
    await finishOutputs(nativeAudio, 2);
    screen.unmount();
    AppState.currentState = currentState;
    expect(onActiveTime).not.toHaveBeenCalled();
  });

  it('continues from the same word in the other voice', async () => {
    const { nativeAudio } = await renderActivity(ListenToAll, [CARDS.offer]);
    await act(async () => nativeAudio.getActivePlayer().advanceTo(900));
    await press('Male', 'radio');
    expect(nativeAudio.getActivePlayer()).toMatchObject({
      source: expect.stringContaining('s1-male'),
      positionMs: 1000,
    });
  });
});

describe('dictation', () => {
  async function startDictation() {
    const context = await renderActivity(Dictation, [CARDS.apple, CARDS.offer, CARDS.pen]);
    await press('Start');
    return context;
  }

  it('says a word twice and leaves time to write it', async () => {
    const { nativeAudio } = await startDictation();
    await finishOutputs(nativeAudio);
    await advanceTime(1200);
    await finishOutputs(nativeAudio);
    await advanceTime(7900);
    expect(listOutputs(nativeAudio)).toEqual(['w1-female', 'w1-female']);
    await advanceTime(100);
    expect(listOutputs(nativeAudio).at(-1)).toBe('w2-female');
  });

  it('does not show the word before the answers', async () => {
    await startDictation();
    expect(screen.queryByText('apple')).toBeNull();
  });

  it('waits while paused', async () => {
    const { nativeAudio } = await startDictation();
    await press('Pause');
    await advanceTime(30_000);
    expect(nativeAudio.outputs).toHaveLength(1);
  });

  it('keeps the marks when the child leaves by the back gesture', async () => {
    const { onMark } = await startDictation();
    await press('Next');
    await press('Next');
    pressMark('pen', 'Wrong');
    screen.unmount();
    expect(onMark.mock.calls).toEqual([[CARDS.pen, 'again']]);
  });

  it('marks only a wrong word again', async () => {
    const { onMark } = await startDictation();
    await press('Next');
    await press('Next');
    expect(screen.getByText('钢笔')).toBeVisible();
    pressMark('pen', 'Wrong');
    await press('Done');
    expect(onMark.mock.calls).toEqual([[CARDS.pen, 'again']]);
  });
});

describe('hands-free reading', () => {
  async function startRecording(cards = [CARDS.offer, CARDS.thanks], arrange = undefined) {
    const context = await renderPractice(cards, { Session: HandsFreeSession, arrange });
    await press('Start');
    await finishOutputs(context.nativeAudio, 2);
    return context;
  }

  async function finishTurn(nativeAudio) {
    await advanceTime(TURN_MS);
    await finishOutputs(nativeAudio);
  }

  it('runs model, cue, recording and playback, then the next card', async () => {
    const { nativeAudio } = await startRecording();
    await finishTurn(nativeAudio);
    expect(listOutputs(nativeAudio)).toEqual(['s1-female', 'cue', 'recording-1', 's2-female']);
  });

  it('keeps recording through a 3 s hesitation', async () => {
    const { nativeAudio } = await startRecording();
    nativeAudio.speechRanges = [
      [300, 1000],
      [4000, 5000],
    ];
    await advanceTime(6000);
    expect(nativeAudio.recorders[0].isRecording).toBe(true);
  });

  it('pauses and keeps nothing when the child says nothing', async () => {
    const { nativeAudio, recordingFiles } = await startRecording();
    nativeAudio.speechRanges = [];
    await advanceTime(8000);
    expect(screen.getByText('I couldn’t hear you.')).toBeVisible();
    expect(recordingFiles.fileNames.size).toBe(0);
  });

  it('pauses on an interruption, and repeats the card on Continue', async () => {
    const { nativeAudio } = await startRecording();
    await advanceTime(1000);
    act(() => nativeAudio.enterBackground());
    await advanceTime();
    await press('Continue');
    expect(listOutputs(nativeAudio)).toEqual(['s1-female', 'cue', 's1-female']);
  });

  it('pauses with the banner when the microphone is denied', async () => {
    await startRecording(undefined, ({ nativeAudio }) => (nativeAudio.permission = 'denied'));
    expect(screen.getByText('The microphone is off')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeVisible();
  });

  it('shows only the error when the model fails to load', async () => {
    const { nativeAudio } = await renderPractice([CARDS.offer], { Session: HandsFreeSession });
    await press('Start');
    await act(async () => nativeAudio.getActivePlayer().fail());
    expect(screen.getByText(/The sound did not load/)).toBeVisible();
    expect(screen.queryByText('Paused.')).toBeNull();
  });

  it('lets the child mark the cards at the end', async () => {
    const { nativeAudio, listMarks } = await startRecording();
    await finishTurn(nativeAudio);
    await finishOutputs(nativeAudio, 2);
    await finishTurn(nativeAudio);
    pressMark('Thank you!', 'Again');
    await press('Check all');
    await press('Done');
    expect(listMarks()).toEqual([
      ['s1', 'checked'],
      ['s2', 'again'],
    ]);
  });

  it('offers the marking when the back button is pressed midway', async () => {
    const { nativeAudio } = await startRecording();
    await finishTurn(nativeAudio);
    pressSystemBack();
    await advanceTime();
    expect(screen.getByRole('button', { name: 'Check all' })).toBeVisible();
  });

  it('asks before the back button leaves the cards unmarked', async () => {
    const { nativeAudio } = await startRecording();
    await finishTurn(nativeAudio);
    await press('Finish');
    pressSystemBack();
    expect(screen.getByText('Leave without marking?')).toBeOnTheScreen();
  });

  it('offers only the cards that were read when finished early', async () => {
    const { nativeAudio } = await startRecording();
    await finishTurn(nativeAudio);
    await press('Finish');
    expect(screen.getByText('Here is an apple.')).toBeVisible();
    expect(screen.queryByText('Thank you!')).toBeNull();
  });
});

describe('role-play', () => {
  async function actAsMia() {
    const context = await renderActivity(RolePlay, [CARDS.offer, CARDS.thanks]);
    await press('Be Mia');
    await finishOutputs(context.nativeAudio, 2);
    await advanceTime(TURN_MS);
    await finishOutputs(context.nativeAudio, 2);
    return context;
  }

  it("reads the other lines, records the child's, and plays all of it back", async () => {
    const { nativeAudio } = await actAsMia();
    expect(listOutputs(nativeAudio)).toEqual(['s1-female', 'cue', 's1-female', 'recording-1']);
  });

  it('plays the conversation again without recording', async () => {
    const { nativeAudio } = await actAsMia();
    await press('Play it all');
    await finishOutputs(nativeAudio, 2);
    expect(listOutputs(nativeAudio).slice(4)).toEqual(['s1-female', 'recording-1']);
    expect(nativeAudio.recorders).toHaveLength(1);
  });
});
