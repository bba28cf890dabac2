import speaker from '@iconify-icons/fluent/speaker-2-24-filled';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/design-system';
import { useLanguage } from '@/hooks/useLanguage';
import { useSystemVoice } from '@/hooks/useSystemVoice';
import { useServices } from '@/services';

/** Speaks `text` in the interface language. Renders nothing if the phone lacks that voice. */
export function SpeakButton({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const { systemSpeech } = useServices();
  const language = useLanguage();
  const hasVoice = useSystemVoice(language);
  const [spokenText, setSpokenText] = useState<string | null>(null);
  const isSpeaking = spokenText === text;

  useEffect(() => {
    if (!isSpeaking) return;
    let isSettled = false;
    void systemSpeech.speak(text, language).then(() => {
      isSettled = true;
      setSpokenText(null);
    });
    return () => {
      if (!isSettled) systemSpeech.stop();
    };
  }, [isSpeaking, text, language, systemSpeech]);

  if (!hasVoice) return null;
  return (
    <IconButton
      icon={speaker}
      label={t('practice.speakMessage')}
      variant={isSpeaking ? 'primary' : 'neutral'}
      onPress={() => setSpokenText(isSpeaking ? null : text)}
    />
  );
}
