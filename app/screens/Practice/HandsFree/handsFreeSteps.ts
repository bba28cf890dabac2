import type { VoiceClips } from '@/api/generated';
import { getDefaultMode, getUnits, type PracticeUnit } from '@/domain/practiceUnits';

import type { PracticeItem } from '../types';

export interface HandsFreeStep {
  itemIndex: number;
  unit: PracticeUnit;
  audio: VoiceClips;
}

/** Lists every word and sentence of `items` that has audio. Paragraphs go sentence by sentence. */
export function listHandsFreeSteps(items: readonly PracticeItem[]): HandsFreeStep[] {
  return items.flatMap(({ card, cardSet }, itemIndex) =>
    getUnits(card, cardSet, getDefaultMode(card, 'preview')).flatMap((unit) =>
      unit.audio ? { itemIndex, unit, audio: unit.audio } : [],
    ),
  );
}
