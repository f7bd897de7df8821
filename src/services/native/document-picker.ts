import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPickerService } from '../device/picker-services';

/** The picker returns a provider's URI, which only a local copy makes readable. The copy holds children's data, so it is removed. */
async function readPickedFile(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'roster.csv' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  try {
    return await readFile(path, 'base64');
  } finally {
    await unlink(path);
  }
}

export const documentPicker: DocumentPickerService = {
  async pickCsvFile() {
    try {
      const [{ uri, name, size }] = await pick({ type: [types.csv, types.plainText].flat() });
      return {
        name: name ?? 'roster.csv',
        sizeBytes: size ?? 0,
        readBase64: () => readPickedFile(uri),
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
