import { unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import type { FilePicker, PickedFile } from '../filePicker';

const FALLBACK_MIME_TYPE = 'application/octet-stream';
const MAX_LOGO_EDGE_PX = 1024;
// Mail and storage apps also label CSV files as plain text or as Excel.
const SPREADSHEET_TYPES = [
  types.csv,
  types.xlsx,
  types.xls,
  types.plainText,
].flat();

async function pickSpreadsheet(): Promise<PickedFile | null> {
  try {
    const [document] = await pick({ type: SPREADSHEET_TYPES });
    const name = document.name ?? 'units';
    // Access to the picked URI is temporary, and the file is uploaded again for each preview.
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: name }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(
        `copying "${name}" to the cache directory failed: ${copy.copyError}`,
      );
    }
    return {
      uri: copy.localUri,
      name,
      mimeType: document.type ?? FALLBACK_MIME_TYPE,
      sizeBytes: document.size,
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function pickLogo(): Promise<PickedFile | null> {
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: MAX_LOGO_EDGE_PX,
    maxHeight: MAX_LOGO_EDGE_PX,
    // Converts HEIC to JPEG.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) {
    throw new Error(
      `image picker failed with code "${errorCode}": ${errorMessage}`,
    );
  }
  const asset = assets?.[0];
  if (!asset?.uri) {
    return null;
  }
  return {
    uri: asset.uri,
    name: asset.fileName ?? 'logo',
    mimeType: asset.type ?? FALLBACK_MIME_TYPE,
    sizeBytes: asset.fileSize ?? null,
  };
}

export const filePicker: FilePicker = {
  pickSpreadsheet,
  pickLogo,
  // The picker returns a percent-encoded URI, and `unlink` does not decode it.
  deleteCopy: file => unlink(decodeURIComponent(file.uri)),
};
