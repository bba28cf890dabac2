import { Platform } from 'react-native';

import type { AudioFocus } from './audioFocus';
import { PLAYBACK_MODE } from './audioModes';
import type { NativeAudio } from './nativeAudio';
import type { SpeechLanguage, SpeechOutcome, SystemSpeech } from './systemSpeech';

/** Android answers the voice query only once its engine reports that it has started or failed. */
const VOICE_QUERY_TIMEOUT_MS = 2000;
const UTTERANCE_BASE_TIMEOUT_MS = 3000;
const UTTERANCE_TIMEOUT_PER_CHARACTER_MS = 400;

/** Language tag patterns, best first. zh-HK is Cantonese, so it is not among them. */
const VOICE_PATTERNS: Record<SpeechLanguage, RegExp[]> = {
  en: [/^en[-_]US/i, /^en\b/i],
  zh: [/^zh[-_](CN|Hans)/i, /^zh([-_](TW|SG))?$/i],
};

export class ExpoSystemSpeech implements SystemSpeech {
  private voiceTags: string[] | null = null;
  private settleUtterance: ((outcome: SpeechOutcome) => void) | null = null;

  constructor(
    private readonly native: NativeAudio,
    private readonly focus: AudioFocus,
  ) {}

  async hasVoice(language: SpeechLanguage) {
    return (await this.findVoiceTag(language)) !== undefined;
  }

  speak(text: string, language: SpeechLanguage) {
    this.stop();
    return new Promise<SpeechOutcome>((resolve) => {
      const timeoutMs =
        UTTERANCE_BASE_TIMEOUT_MS + text.length * UTTERANCE_TIMEOUT_PER_CHARACTER_MS;
      const timer = setTimeout(() => this.cancel('failed'), timeoutMs);
      const subscription = this.native.addInactiveListener(this.stop);
      const settle = (outcome: SpeechOutcome) => {
        if (this.settleUtterance !== settle) return;
        this.settleUtterance = null;
        clearTimeout(timer);
        subscription.remove();
        resolve(outcome);
      };
      this.settleUtterance = settle;
      this.startUtterance(text, language, settle).catch(() => settle('failed'));
    });
  }

  stop = () => this.cancel('interrupted');

  private cancel(outcome: SpeechOutcome) {
    if (!this.settleUtterance) return;
    this.settleUtterance(outcome);
    this.native.stopSpeech().catch(() => undefined);
  }

  private async startUtterance(
    text: string,
    language: SpeechLanguage,
    settle: (outcome: SpeechOutcome) => void,
  ) {
    // Without a voice for `language`, Android would silently use the device's locale.
    const [voiceTag] = await Promise.all([
      this.findVoiceTag(language),
      this.focus.acquire(this.stop),
    ]);
    if (voiceTag === undefined) return settle('failed');
    if (this.settleUtterance !== settle) return;
    // expo-speech shares the app's iOS session, which the silent switch would otherwise mute.
    await this.native.setAudioMode(PLAYBACK_MODE);
    if (this.settleUtterance !== settle) return;
    this.native.speak(text, {
      // Android passes the tag unparsed to Locale(), which accepts only a bare language.
      language: Platform.OS === 'android' ? language : voiceTag,
      onDone: () => settle('finished'),
      onStopped: () => settle('interrupted'),
      onError: () => settle('failed'),
    });
  }

  private async findVoiceTag(language: SpeechLanguage): Promise<string | undefined> {
    const tags = (this.voiceTags ??= await this.queryVoiceTags());
    return VOICE_PATTERNS[language].flatMap((pattern) =>
      tags.filter((tag) => pattern.test(tag)),
    )[0];
  }

  private queryVoiceTags() {
    return new Promise<string[]>((resolve) => {
      const timer = setTimeout(() => resolve([]), VOICE_QUERY_TIMEOUT_MS);
      this.native
        .getVoices()
        .then((voices) => voices.map((voice) => voice.language))
        .catch(() => [])
        .then((tags) => {
          clearTimeout(timer);
          // An engine that starts after the timeout still provides its voices to later calls.
          this.voiceTags = tags;
          resolve(tags);
        });
    });
  }
}
