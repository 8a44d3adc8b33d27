import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { StorageFullError } from '../storageFullError';

const MIN_FREE_BYTES = 50 * 1024 * 1024;

/**
 * Runs `write`, and reports its failure as `StorageFullError` when the disk is nearly full.
 * Free space is the test because the libraries expose only error messages, which iOS localizes.
 */
export async function writeToDisk<Result>(
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    const { freeSpace } = await getFSInfo();
    if (freeSpace < MIN_FREE_BYTES) {
      throw new StorageFullError(
        `write failed with ${freeSpace} bytes free: ${String(error)}`,
      );
    }
    throw error;
  }
}
