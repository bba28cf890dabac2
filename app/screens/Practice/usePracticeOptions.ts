import { useState } from 'react';

import type { LessonStage } from '@/domain/progress/records';
import { getSuggestedVisibility, type TextVisibility } from '@/domain/textVisibility';
import { useSettingsStore } from '@/stores/settings';

const RATES = { slow: 0.75, normal: 1 };

type Speed = keyof typeof RATES;

/** The stage suggests the speed and the text visibility; the child's choice holds for the session. */
export function usePracticeOptions(stage: LessonStage | undefined) {
  const { voice, speed: speedSetting, isTranslationShown } = useSettingsStore();
  const [chosenSpeed, setSpeed] = useState<Speed | null>(null);
  const [chosenVisibility, setVisibility] = useState<TextVisibility | null>(null);

  const stageSpeed = stage === 'preview' || stage === 'notStarted' ? 'slow' : 'normal';
  const speed = chosenSpeed ?? (speedSetting === 'auto' ? stageSpeed : speedSetting);
  const visibility = chosenVisibility ?? getSuggestedVisibility(stage);
  return {
    voice,
    isTranslationShown,
    speed,
    rate: RATES[speed],
    setSpeed,
    visibility,
    setVisibility,
  };
}

export type PracticeOptions = ReturnType<typeof usePracticeOptions>;
