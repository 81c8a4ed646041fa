export interface SharedFile {
  /** The `uri` of a file in the `cache` directory. The recipient sees its file name. */
  uri: string;
  mimeType: string;
  title: string;
}

export interface Share {
  /** Opens the system share sheet. Dismissing the sheet is not an error. */
  shareFile(file: SharedFile): Promise<void>;
}
