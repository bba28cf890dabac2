export interface StoredFile {
  /** Valid for this process only: the iOS container path changes across app updates. */
  uri: string;
  sizeBytes: number;
}

/**
 * A flat, durable directory of downloaded media and JSON documents.
 * A file becomes visible only when it is complete.
 */
export interface FileStore {
  /** Prepares the directory, once. Must resolve before any other method is called. */
  initialize(): Promise<void>;
  findFile(fileName: string): StoredFile | null;
  listFileNames(): string[];
  /** Rejects with `DiskFullError` when the device has no space left. */
  downloadFile(url: string, fileName: string, signal: AbortSignal): Promise<void>;
  /** Rejects with `DiskFullError` when the device has no space left. */
  writeText(fileName: string, text: string): Promise<void>;
  readText(fileName: string): Promise<string | null>;
  /** Does nothing if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

export class DiskFullError extends Error {
  constructor(fileName: string) {
    super(`Not enough free disk space to write fileName=${fileName}`);
    this.name = 'DiskFullError';
  }
}
