export interface PhotoPicker {
  /** Returns the URIs in the order of selection. There can be more than `maxCount`. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Returns no URI if the user cancels, and rejects with `CameraDeniedError` without permission. */
  takePhoto(): Promise<string[]>;
  /** Returns, once, the URIs that were picked or taken while Android had ended the app. */
  recoverPhotos(): Promise<string[]>;
}

export class CameraDeniedError extends Error {
  constructor() {
    super('The camera permission is not granted');
    this.name = 'CameraDeniedError';
  }
}
