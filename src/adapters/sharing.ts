import type { LocalFile } from './localFile';

/** The system share sheet. Dismissing it is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** `file` must come from `HttpTransport.downloadFile`: Android shares only the cache directory. */
  shareFile(file: LocalFile): Promise<void>;
}
