import { z } from 'zod';

import type { LessonStage } from '@/domain/progress/records';

import { createPersistedStore } from './persistedStore';

/** By card id, the checked sentences of each paragraph that is not yet checked as a whole. */
const useCheckedUnitsStore = createPersistedStore({
  name: 'checkedUnits',
  owner: 'child',
  version: 1,
  schema: z.record(
    z.string(),
    z.object({ stage: z.string().optional(), unitIds: z.array(z.string()) }),
  ),
  initialState: {},
});

/** Checks made in another stage are ignored, because each stage checks the card anew. */
export function getCheckedUnitIds(cardId: string, stage: LessonStage | undefined): string[] {
  const entry = useCheckedUnitsStore.getState()[cardId];
  return entry && entry.stage === stage ? entry.unitIds : [];
}

export function setCheckedUnitIds(
  cardId: string,
  stage: LessonStage | undefined,
  unitIds: string[],
): void {
  const entries = { ...useCheckedUnitsStore.getState(), [cardId]: { stage, unitIds } };
  if (unitIds.length === 0) delete entries[cardId];
  useCheckedUnitsStore.setState(entries, true);
}
