import type { LocalFile } from './localFile';

export interface UploadProgress {
  sentBytes: number;
  totalBytes: number;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent as the multipart field `file`. */
  file: LocalFile;
  /** Additional multipart text fields. */
  fields?: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (progress: UploadProgress) => void;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface DownloadResult {
  status: number;
  /** The file in the cache directory, or null when `status` is not 2xx. */
  file: LocalFile | null;
}

/**
 * Every method resolves for any HTTP status and rejects on a network failure or an abort.
 * `fetch` and `uploadFile` have no timeout: the caller aborts `signal`.
 */
export interface HttpTransport {
  /** Both bodies are text. */
  fetch(request: Request): Promise<Response>;
  uploadFile(request: UploadRequest): Promise<Response>;
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
}
