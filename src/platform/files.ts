/**
 * Identifies a file of the app. The system may evict `cache`, which is the only
 * directory that can be shared; `documents` is kept until the app removes it.
 */
export interface FileLocation {
  directory: 'cache' | 'documents';
  /** A file name, without path separators. */
  name: string;
}

export interface StoredFile {
  /** The address that `AudioPlayer`, `PdfView` and `Share` accept. Do not persist it: iOS changes it at each update. */
  uri: string;
  byteCount: number;
}

export interface DownloadRequest {
  /** An absolute URL. */
  url: string;
  /** The session token, sent as a bearer token. */
  token?: string;
  destination: FileLocation;
  /** `totalByteCount` is 0 when the server does not state the length. */
  onProgress?(receivedByteCount: number, totalByteCount: number): void;
  signal?: AbortSignal;
}

/** The server answered a download with a status outside 2xx. */
export class DownloadStatusError extends Error {
  constructor(
    readonly status: number,
    /** The response body, which is a JSON problem when it comes from the API. */
    readonly body: string,
  ) {
    super(`download failed with HTTP status ${status}`);
    this.name = 'DownloadStatusError';
  }
}

/** A file that the user chose with a picker. */
export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  /** `null` when the provider does not report a size. */
  byteCount: number | null;
}

export interface Files {
  /**
   * Downloads to `destination`, which is replaced only on success. Rejects with
   * `DownloadStatusError` on a status outside 2xx, and with another error on a
   * network failure or an abort.
   */
  download(request: DownloadRequest): Promise<StoredFile>;
  /** Writes `text` as UTF-8. */
  writeText(location: FileLocation, text: string): Promise<StoredFile>;
  /** Returns the address and size of a file, or `null` when it does not exist. */
  getFile(location: FileLocation): Promise<StoredFile | null>;
  /** Removes a file. A missing file is not an error. */
  remove(location: FileLocation): Promise<void>;
  /** Removes every file in both directories. */
  removeAll(): Promise<void>;
  /** Returns a multipart body that holds `file` in the field `file`. */
  createUploadBody(file: PickedFile): Promise<FormData>;
}
