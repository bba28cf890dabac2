import { useEffect, useState } from 'react';

import { useServices } from '@/services';
import type { SpeechLanguage } from '@/services/audio/systemSpeech';

/** Returns whether the phone can speak `language`, or undefined until that is known. */
export function useSystemVoice(language: SpeechLanguage): boolean | undefined {
  const { systemSpeech } = useServices();
  const [answers, setAnswers] = useState<Partial<Record<SpeechLanguage, boolean>>>({});
  useEffect(() => {
    void systemSpeech
      .hasVoice(language)
      .then((hasVoice) => setAnswers((current) => ({ ...current, [language]: hasVoice })));
  }, [systemSpeech, language]);
  return answers[language];
}
