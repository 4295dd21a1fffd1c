export interface SharedFile {
  /** From `FileStore.getUri`. */
  uri: string;
  /** The name that the recipient sees. */
  fileName: string;
  mimeType: string;
}
