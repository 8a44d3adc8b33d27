import {
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { PhotoFiles } from '../photoFiles';
import { writeToDisk } from './writeToDisk';

const resolvePath = (relativePath: string): string =>
  `${DocumentDirectoryPath}/${relativePath}`;

export const photoFiles: PhotoFiles = {
  saveFile: (sourceUri, relativePath) =>
    writeToDisk(async () => {
      const path = resolvePath(relativePath);
      await mkdir(path.slice(0, path.lastIndexOf('/')));
      await moveFile(sourceUri, path);
    }),
  resolveUri: relativePath => `file://${resolvePath(relativePath)}`,
  hasFile: relativePath => exists(resolvePath(relativePath)),
  async listFiles(relativeDirectory) {
    const path = resolvePath(relativeDirectory);
    const fileNames = (await exists(path)) ? await readdir(path) : [];
    return fileNames.map(fileName => `${relativeDirectory}/${fileName}`);
  },
  calculateSha256: relativePath => hash(resolvePath(relativePath), 'sha256'),
  async deleteFile(relativePath) {
    const path = resolvePath(relativePath);
    try {
      await unlink(path);
    } catch (error) {
      if (await exists(path)) {
        throw error;
      }
    }
  },
};
