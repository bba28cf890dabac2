import AsyncStorage from '@react-native-async-storage/async-storage';

import { FakeRecordingFiles } from '../../../testing/fakes/audio';
import {
  addRecording,
  deleteRecordingFiles,
  deleteRecordings,
  listRecordedTargetIds,
  loadRecordings,
  markRecording,
  useRecordingsStore,
} from '../recordings';
import { getChildKeyPrefix, loadStorageScope } from '../storageScope';

let files: FakeRecordingFiles;

function selectChild(childId: string | null) {
  return loadStorageScope({ accountId: 'account', childId });
}

function record(id: string, targetId = 'card') {
  files.fileNames.add(id);
  const segments = [{ fileName: id, durationMs: 50, levelsDb: [-20] }];
  return addRecording(targetId, { id, createdAt: 0, result: null, segments }, files);
}

async function loadIds() {
  await loadRecordings('card', files);
  return useRecordingsStore.getState().card?.map(({ id }) => id);
}

beforeEach(async () => {
  files = new FakeRecordingFiles();
  await selectChild(null);
  await selectChild('lele');
});

describe('the recordings store', () => {
  it('keeps the newest five of concurrent additions, and deletes the files of the rest', async () => {
    await Promise.all([...'1234567'].map((id) => record(id)));
    expect(await loadIds()).toEqual([...'76543']);
    expect([...files.fileNames]).toEqual([...'34567']);
  });

  it('keeps the stored version of a recording when the write of its replacement fails', async () => {
    await record('1');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk is full'));
    const segments = [{ fileName: 'replacement', durationMs: 50, levelsDb: [-20] }];

    await addRecording('card', { id: '1', createdAt: 0, result: null, segments }, files);

    expect(await loadIds()).toEqual(['1']);
  });

  it('restores a recording with its mark', async () => {
    await record('1');
    await markRecording('card', '1', 'checked');
    await selectChild(null);
    await selectChild('lele');
    await loadIds();
    expect(useRecordingsStore.getState().card).toMatchObject([{ id: '1', result: 'checked' }]);
  });

  it('drops a recording whose file the system has purged', async () => {
    await Promise.all([record('1'), record('2')]);
    files.fileNames.delete('1');
    expect(await loadIds()).toEqual(['2']);
  });

  it("does not show one child's recordings to another", async () => {
    await record('1');
    await selectChild('mia');
    expect([await loadIds(), await listRecordedTargetIds()]).toEqual([[], []]);
  });

  it("deletes one target's files and its stored value", async () => {
    await Promise.all([record('1'), record('2', 'other')]);
    await deleteRecordings('card', files);
    expect([[...files.fileNames], await listRecordedTargetIds()]).toEqual([['2'], ['other']]);
  });

  it('deletes a file that a kill left without a recording', async () => {
    await files.save('file:///cache/scene.m4a');
    await deleteRecordingFiles(getChildKeyPrefix('account', 'lele'), files);
    expect(files.fileNames.size).toBe(0);
  });

  it("deletes one child's files and leaves the other's", async () => {
    await record('1');
    await selectChild('mia');
    await record('2');
    await deleteRecordingFiles(getChildKeyPrefix('account', 'lele'), files);
    expect([[...files.fileNames], await loadIds()]).toEqual([['2'], ['2']]);
  });
});
