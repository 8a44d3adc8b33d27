import type { LocalFile } from './localFile';

export interface PickedFile extends LocalFile {
  /** Null when the file's provider does not report a size. */
  sizeBytes: number | null;
}

/** Each pick resolves to null when the user cancels. */
export interface FilePicker {
  /** Picks a CSV or XLSX document. */
  pickSpreadsheet(): Promise<PickedFile | null>;
  /** Picks an image from the gallery. Proof photos come only from the camera. */
  pickLogo(): Promise<PickedFile | null>;
  /** Deletes the app's copy of a picked file. The original stays. */
  deleteCopy(file: PickedFile): Promise<void>;
}
