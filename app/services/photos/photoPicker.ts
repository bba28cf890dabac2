export interface PhotoPicker {
  /** Returns the URIs in the order of selection. Some system pickers ignore `maxCount`. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Returns no URI if the user cancels, and rejects with `CameraDeniedError` without permission. */
  takePhoto(): Promise<string[]>;
}

export class CameraDeniedError extends Error {
  constructor() {
    super('The camera permission is not granted');
    this.name = 'CameraDeniedError';
  }
}
