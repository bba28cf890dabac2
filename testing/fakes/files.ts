import type { FileStore } from '@/services/files';

const DOWNLOAD_SIZE_BYTES = 10_000;

export class FakeFileStore implements FileStore {
  readonly downloadedUrls: string[] = [];
  /** Runs before each download completes. A test rejects or delays downloads by replacing it. */
  onDownload: (url: string, signal: AbortSignal) => Promise<void> = async () => {};
  private readonly files = new Map<string, { text: string; sizeBytes: number }>();

  async initialize() {}

  findFile(fileName: string) {
    const file = this.files.get(fileName);
    return file ? { uri: `file:///downloads/${fileName}`, sizeBytes: file.sizeBytes } : null;
  }

  listFileNames() {
    return [...this.files.keys()];
  }

  async downloadFile(url: string, fileName: string, signal: AbortSignal) {
    await this.onDownload(url, signal);
    if (signal.aborted) throw new Error(`Download of url=${url} was aborted`);
    this.downloadedUrls.push(url);
    this.files.set(fileName, { text: '', sizeBytes: DOWNLOAD_SIZE_BYTES });
  }

  async writeText(fileName: string, text: string) {
    this.files.set(fileName, { text, sizeBytes: text.length });
  }

  async readText(fileName: string) {
    return this.files.get(fileName)?.text ?? null;
  }

  async deleteFile(fileName: string) {
    this.files.delete(fileName);
  }
}

export function createFakeFileServices() {
  return { fileStore: new FakeFileStore() };
}
