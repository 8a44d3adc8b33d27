import type { PickedFile } from '../../../src/adapters/filePicker';
import type { LocalFile } from '../../../src/adapters/localFile';
import type { FakeFileSystem } from '../../adapters/fakeFileSystem';

/** Opens the browser's file chooser and copies the selection into the fake cache directory. */
export async function pickBrowserFile(
  fileSystem: FakeFileSystem,
  accept: string,
): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
  });
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) {
    return null;
  }
  const uri = fileSystem.writeCacheFile(
    new Uint8Array(await file.arrayBuffer()),
  );
  return { uri, name: file.name, mimeType: file.type, sizeBytes: file.size };
}

export function downloadInBrowser({ uri, name }: LocalFile): void {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: name,
  }).click();
}
