import * as fileSystem from '@dr.pogodin/react-native-fs';
import type { DownloadRequest, DownloadResult } from '../httpTransport';
import { writeToDisk } from './writeToDisk';

const TIMEOUT_MS = 15_000;
const DOWNLOAD_DIRECTORY = `${fileSystem.CachesDirectoryPath}/downloads`;

export async function downloadFile({
  url,
  headers,
  fileName,
  mimeType,
}: DownloadRequest): Promise<DownloadResult> {
  // `fileName` can contain a property's name. Keep only characters that are safe in a path and in a URI.
  const name = fileName
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^\w.-]+/g, '-');
  const path = `${DOWNLOAD_DIRECTORY}/${name}`;

  const { statusCode } = await writeToDisk(async () => {
    await fileSystem.mkdir(DOWNLOAD_DIRECTORY);
    return downloadToPath(url, headers, path);
  });
  const isSuccess = statusCode >= 200 && statusCode < 300;
  return {
    status: statusCode,
    file: isSuccess ? { uri: `file://${path}`, name, mimeType } : null,
  };
}

function downloadToPath(
  url: string,
  headers: Record<string, string>,
  path: string,
): Promise<fileSystem.DownloadResultT> {
  return new Promise((resolve, reject) => {
    const download = fileSystem.downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      connectionTimeout: TIMEOUT_MS,
      readTimeout: TIMEOUT_MS,
      // On iOS, `download.promise` never settles after an interruption that could be resumed.
      resumable: () => reject(new TypeError('Network request failed')),
    });
    download.promise.then(resolve, reject);
  });
}
