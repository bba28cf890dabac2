import {
  DiskFullError,
  type FileServices,
  type FileStore,
  type StoredFile,
} from '@/services/files';

const OBJECT_STORE_NAME = 'files';

function openDatabase(databaseName: string): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore(OBJECT_STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Stores files in IndexedDB, so that they survive a reload, and serves them as object URLs. */
export function createBrowserFileStore(databaseName: string): FileStore {
  const entries = new Map<string, StoredFile & { file: File }>();
  let databasePromise: Promise<IDBDatabase> | undefined;

  async function runTransaction<Result>(
    createRequest: (objectStore: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    const database = await (databasePromise ??= openDatabase(databaseName));
    return new Promise((resolve, reject) => {
      const transaction = database.transaction(OBJECT_STORE_NAME, 'readwrite');
      const request = createRequest(transaction.objectStore(OBJECT_STORE_NAME));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  function registerFile(file: File): void {
    entries.set(file.name, { file, uri: URL.createObjectURL(file), sizeBytes: file.size });
  }

  async function saveFile(file: File): Promise<void> {
    try {
      await runTransaction((objectStore) => objectStore.put(file, file.name));
    } catch (error) {
      const isDiskFull = error instanceof DOMException && error.name === 'QuotaExceededError';
      throw isDiskFull ? new DiskFullError(file.name) : error;
    }
    registerFile(file);
  }

  return {
    async initialize() {
      const files = await runTransaction<File[]>((objectStore) => objectStore.getAll());
      files.filter((file) => !entries.has(file.name)).forEach(registerFile);
    },
    findFile: (fileName) => entries.get(fileName) ?? null,
    listFileNames: () => [...entries.keys()],
    async downloadFile(url, fileName, signal) {
      const response = await fetch(url, { signal, cache: 'no-store' });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      const blob = await response.blob();
      await saveFile(new File([blob], fileName, { type: blob.type }));
    },
    writeText: (fileName, text) => saveFile(new File([text], fileName)),
    readText: async (fileName) => entries.get(fileName)?.file.text() ?? null,
    async deleteFile(fileName) {
      entries.delete(fileName);
      await runTransaction((objectStore) => objectStore.delete(fileName));
    },
  };
}

export function createBrowserFileServices(): FileServices {
  return { fileStore: createBrowserFileStore('myna-files') };
}
