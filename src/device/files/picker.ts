import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FileHandle } from '../../types/device/files';
import { cacheExternalFile } from './cache';

const FILE_TYPES = [
  types.pdf,
  types.plainText,
  types.json,
  // Android 9 and some document providers report a .json file with this type.
  ...(Platform.OS === 'android' ? ['application/octet-stream'] : []),
];

function isCancellation(error: unknown): boolean {
  return (
    isErrorWithCode(error) &&
    // A double tap rejects with IN_PROGRESS while the first picker stays open.
    (error.code === errorCodes.OPERATION_CANCELED ||
      error.code === errorCodes.IN_PROGRESS)
  );
}

export async function pickFiles(): Promise<FileHandle[]> {
  try {
    const documents = await pick({
      mode: 'import',
      type: FILE_TYPES,
      allowMultiSelection: true,
    });
    return await Promise.all(
      documents.map(({ uri, name }) =>
        cacheExternalFile({ uri, name: name ?? 'Untitled' }),
      ),
    );
  } catch (error) {
    if (isCancellation(error)) {
      return [];
    }
    throw error;
  }
}
