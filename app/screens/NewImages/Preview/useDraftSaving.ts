import { useState } from 'react';

import type { CreatedImageSet } from '@/api/generated';
import { waitForCardSet } from '@/api/imageSets';
import { getDeckKey, type DeckRef } from '@/domain/progress/deck';
import { useAbortableTask } from '@/hooks/useAbortableTask';
import { useSavedImageSets } from '@/hooks/useSavedImageSets';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useServices } from '@/services';
import { cancelDownloads } from '@/stores/downloads/actions';
import { useDownloadTasksStore } from '@/stores/downloads/store';
import { classifyFailure, clearDraft } from '@/stores/imageSets/generation';

type SaveState =
  | 'idle'
  | 'preparing'
  | 'downloading'
  | 'offline'
  | 'diskFull'
  | 'audioFailed'
  | 'subscription'
  | 'error';

/** Waits for the set's audio, stores everything on the device, and opens the set as a lesson. */
export function useDraftSaving(credentials: CreatedImageSet) {
  const navigation = useStackNavigation();
  const { fileStore, photoStore } = useServices();
  const { saveImageSet } = useSavedImageSets();
  const [state, setState] = useState<SaveState>('idle');
  // Unmounting aborts the save, which would otherwise finish for whichever child is selected next.
  const task = useAbortableTask();
  const deck: DeckRef = { kind: 'imageSet', id: credentials.id };
  const fraction = useDownloadTasksStore((tasks) => tasks[getDeckKey(deck)]?.fraction ?? 0);

  async function saveDraft(title: string, signal: AbortSignal): Promise<SaveState> {
    const cardSet = await waitForCardSet(credentials, signal);
    if (cardSet === null) return 'audioFailed';
    setState('downloading');
    const result = await saveImageSet({ ...credentials, title, cardSet });
    if (result === 'offline' || result === 'diskFull' || result === 'subscription') return result;
    if (result !== 'downloaded') return 'error';
    navigation.replace('Lesson', { deck });
    clearDraft(photoStore);
    return 'idle';
  }

  async function runSaving(title: string, signal: AbortSignal): Promise<void> {
    setState('preparing');
    const nextState = await saveDraft(title, signal).catch((error) => {
      const failure = classifyFailure(error);
      return failure === 'offline' || failure === 'subscription' ? failure : 'error';
    });
    if (!signal.aborted) setState(nextState);
  }

  function startSaving(title: string): void {
    task.start((signal) => runSaving(title, signal));
  }

  function cancelSaving(): void {
    task.abort();
    void cancelDownloads(fileStore, [getDeckKey(deck)]);
    setState('idle');
  }

  return { state, fraction, startSaving, cancelSaving };
}
