/**
 * Photo files under the documents directory. Persist `relativePath`, never a URI:
 * iOS changes the documents directory on app update.
 */
export interface PhotoFiles {
  /**
   * Moves a captured file to `relativePath`, creating its parent directories.
   * Rejects with `StorageFullError` when the disk is full.
   */
  saveFile(sourceUri: string, relativePath: string): Promise<void>;
  /** Returns the current URI of the file, for `Image` and for uploads. */
  resolveUri(relativePath: string): string;
  hasFile(relativePath: string): Promise<boolean>;
  /** Returns the relative path of each file, or none when the directory is missing. */
  listFiles(relativeDirectory: string): Promise<string[]>;
  /** Returns the digest as lowercase hexadecimal. */
  calculateSha256(relativePath: string): Promise<string>;
  /** Resolves also when the file is missing. */
  deleteFile(relativePath: string): Promise<void>;
}
