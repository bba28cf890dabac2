export type SpeechLanguage = 'en' | 'zh';

export type SpeechOutcome = 'finished' | 'interrupted' | 'failed';

/** The phone's text-to-speech engine. */
export interface SystemSpeech {
  hasVoice(language: SpeechLanguage): Promise<boolean>;
  /** Stops all other audio, then speaks. Always resolves, with 'failed' if there is no voice. */
  speak(text: string, language: SpeechLanguage): Promise<SpeechOutcome>;
  stop(): void;
}
