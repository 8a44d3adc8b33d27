import type { FilePicker, PickedFile } from '../../src/adapters/filePicker';
import type { FileBytes } from './fakeDisk';
import type { FakeFileSystem } from './fakeFileSystem';

interface FileSelection {
  name: string;
  mimeType: string;
  content: string | FileBytes;
}

export interface FakeFilePicker extends FilePicker {
  /** Sets what the user picks next. Without it, the user cancels. */
  setNextSelection(selection: FileSelection): void;
}

export function createFakeFilePicker(
  fileSystem: FakeFileSystem,
): FakeFilePicker {
  let nextSelection: FileSelection | null = null;

  async function pickFile(): Promise<PickedFile | null> {
    if (nextSelection === null) {
      return null;
    }
    const { name, mimeType, content } = nextSelection;
    nextSelection = null;
    const bytes =
      typeof content === 'string' ? new TextEncoder().encode(content) : content;
    return {
      uri: fileSystem.writeCacheFile(bytes),
      name,
      mimeType,
      sizeBytes: bytes.length,
    };
  }

  return {
    pickSpreadsheet: pickFile,
    pickLogo: pickFile,
    deleteCopy: async file => fileSystem.deleteCacheFile(file.uri),
    setNextSelection(selection) {
      nextSelection = selection;
    },
  };
}
