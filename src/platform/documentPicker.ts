import type { PickedFile } from './files';

/** `table` is CSV, XLSX or plain text; `audio` is MP3 or M4A. */
export type DocumentKind = 'table' | 'audio';

export interface DocumentPicker {
  /** Opens the file browser. Returns `null` on cancellation. */
  pickDocument(kind: DocumentKind): Promise<PickedFile | null>;
}
