/** Keeps the chosen photos, as JPEGs ready to upload, until their cards are saved. */
export interface PhotoStore {
  /** Converts the image at `sourceUri`, in any format that the device reads, and returns its name. */
  importPhoto(sourceUri: string): Promise<string>;
  /** Returns null if the system has purged the file. */
  findUri(fileName: string): Promise<string | null>;
  deletePhoto(fileName: string): Promise<void>;
}
