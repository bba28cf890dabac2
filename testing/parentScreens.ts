import AsyncStorage from '@react-native-async-storage/async-storage';

import { createRecording } from '@/hooks/useRecordings';
import { useDraftStore } from '@/stores/imageSets/draft';
import { addRecording } from '@/stores/recordings';
import { useSavedImageSetsStore } from '@/stores/savedImageSets';

import { createLessonCardSet, HELLO_LESSON } from './fixtures/lessons';
import { renderApp } from './renderApp';

export const [firstCard] = createLessonCardSet(HELLO_LESSON.id).cards;

export function renderRoute(name, options = {}) {
  return renderApp({ routes: [{ name: 'About' }, { name }], ...options });
}

export async function saveRecording({ recordingFiles }, name = 'first') {
  const fileName = await recordingFiles.save(`file:///${name}.m4a`);
  const recording = createRecording([{ fileName, durationMs: 100, levelsDb: [-20, -30] }]);
  await addRecording(firstCard.id, recording, recordingFiles);
}

export async function listStoredKeys(ownerId) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(ownerId));
}

export async function saveDraftAndImageSet({ photoStore }) {
  const photos = [await photoStore.importPhoto('page-1')];
  useDraftStore.setState({ photos, credentials: { id: 'draft', secret: 'a' } });
  useSavedImageSetsStore.setState({
    imageSets: [
      { id: 'saved', secret: 'b', title: 'Pets', cardCount: 1, imageUrl: null, savedAt: 0 },
    ],
  });
}
