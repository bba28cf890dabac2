import { Platform } from 'react-native';

import { createFakeAudioServices } from '../../../../testing/fakes/audio';
import { PLAYBACK_MODE } from '../audioModes';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startSpeaking(services = createFakeAudioServices()) {
  const outcome = services.systemSpeech.speak('A.', 'en');
  await jest.advanceTimersByTimeAsync(0);
  return { ...services, outcome };
}

describe('speak', () => {
  it('passes a bare language on Android and the full tag on iOS', async () => {
    const { nativeAudio } = await startSpeaking();
    expect(nativeAudio.utterance?.language).toBe(Platform.OS === 'android' ? 'en' : 'en-US');
  });

  it('sets the mode that ignores the silent switch', async () => {
    const { nativeAudio } = await startSpeaking();
    expect(nativeAudio.modes).toEqual([PLAYBACK_MODE]);
  });

  it('finishes with the utterance', async () => {
    const { nativeAudio, outcome } = await startSpeaking();
    nativeAudio.finishOutput();
    expect(await outcome).toBe('finished');
  });

  it("fails without an English voice, instead of using the device's language", async () => {
    const services = createFakeAudioServices();
    services.nativeAudio.voiceTags = ['zh-CN'];
    const { outcome, nativeAudio } = await startSpeaking(services);
    expect([await outcome, nativeAudio.outputs]).toEqual(['failed', []]);
  });

  it('fails on an engine error', async () => {
    const { nativeAudio, outcome } = await startSpeaking();
    (nativeAudio.utterance?.onError as () => void)();
    expect(await outcome).toBe('failed');
  });

  it('fails when the engine never calls back', async () => {
    const { outcome } = await startSpeaking();
    await jest.advanceTimersByTimeAsync(5000);
    expect(await outcome).toBe('failed');
  });

  it('is stopped when other audio takes the focus', async () => {
    const { audioFocus, nativeAudio, outcome } = await startSpeaking();
    await audioFocus.acquire(() => undefined);
    expect([await outcome, nativeAudio.utterance]).toEqual(['interrupted', null]);
  });
});

describe('hasVoice', () => {
  it('does not count Cantonese as Chinese', async () => {
    const { nativeAudio, systemSpeech } = createFakeAudioServices();
    nativeAudio.voiceTags = ['zh-HK'];
    expect(await systemSpeech.hasVoice('zh')).toBe(false);
  });

  it('is false when the engine never lists its voices', async () => {
    const { nativeAudio, systemSpeech } = createFakeAudioServices();
    jest.spyOn(nativeAudio, 'getVoices').mockReturnValue(new Promise(() => undefined));
    const hasVoice = systemSpeech.hasVoice('en');
    await jest.advanceTimersByTimeAsync(2000);
    expect(await hasVoice).toBe(false);
  });
});
