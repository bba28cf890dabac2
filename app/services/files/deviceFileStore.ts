import { Directory, File, Paths } from 'expo-file-system';

import { DiskFullError, type FileStore } from './fileStore';

const DIRECTORY_NAME = 'downloads';
const TEMPORARY_DIRECTORY_NAME = 'partial-downloads';
/** Downloads stop short of a full disk so that progress and recordings can still be written. */
const RESERVED_DISK_BYTES = 50 * 1024 * 1024;

function getFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

function isDiskFull(): boolean {
  return Paths.availableDiskSpace < RESERVED_DISK_BYTES;
}

export function createDeviceFileStore(): FileStore {
  let isInitialized = false;
  let temporaryFileCount = 0;

  // Android streams into the destination, so an interrupted write would leave a truncated file.
  async function writeAtomically(fileName: string, write: (file: File) => Promise<unknown>) {
    if (isDiskFull()) throw new DiskFullError(fileName);
    temporaryFileCount += 1;
    const temporaryFile = new File(
      Paths.document,
      TEMPORARY_DIRECTORY_NAME,
      String(temporaryFileCount),
    );
    try {
      await write(temporaryFile);
      await temporaryFile.move(getFile(fileName), { overwrite: true });
    } catch (error) {
      const cause = isDiskFull() ? new DiskFullError(fileName) : error;
      if (temporaryFile.exists) temporaryFile.delete();
      throw cause;
    }
  }

  return {
    async initialize() {
      if (isInitialized) return;
      const temporaryDirectory = new Directory(Paths.document, TEMPORARY_DIRECTORY_NAME);
      if (temporaryDirectory.exists) temporaryDirectory.delete();
      temporaryDirectory.create();
      new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
      isInitialized = true;
    },
    findFile(fileName) {
      const file = getFile(fileName);
      return file.exists ? { uri: file.uri, sizeBytes: file.size } : null;
    },
    listFileNames() {
      return new Directory(Paths.document, DIRECTORY_NAME).list().map((file) => file.name);
    },
    downloadFile(url, fileName, signal) {
      return writeAtomically(fileName, (file) => File.downloadFileAsync(url, file, { signal }));
    },
    writeText(fileName, text) {
      return writeAtomically(fileName, async (file) => file.write(text));
    },
    async readText(fileName) {
      const file = getFile(fileName);
      return file.exists ? file.text() : null;
    },
    async deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },
  };
}
