import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';

import type { DocumentKind, DocumentPicker } from '../documentPicker';

const acceptedTypes: Record<DocumentKind, string[]> = {
  table: [types.csv, types.xlsx, types.plainText].flat(),
  audio: [types.audio],
};

export const documentPicker: DocumentPicker = {
  async pickDocument(kind) {
    try {
      const [{ uri, name, type, size }] = await pick({
        type: acceptedTypes[kind],
      });
      return {
        uri,
        name: name ?? 'document',
        mimeType: type ?? 'application/octet-stream',
        byteCount: size,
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
  },
};
