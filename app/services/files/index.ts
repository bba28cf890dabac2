import type { FileStore } from './fileStore';

export { DiskFullError, type FileStore, type StoredFile } from './fileStore';

export interface FileServices {
  fileStore: FileStore;
}
