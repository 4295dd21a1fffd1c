export interface FileInfo {
  /** Includes the directory, as every other method expects. */
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface TransferResult {
  status: number;
  /** The response text, if the transfer was refused. */
  errorBody?: string;
}

/** `fraction` is from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export type UploadPart = Blob | { uri: string; name: string; type: string };

/**
 * Durable, app-private files. A `name` is a relative path, because the absolute path of an iOS
 * container changes on update. Writing creates missing directories and replaces an existing file.
 */
export interface FileStore {
  /** Returns a URI that `Image` and the PDF view can open, or null if the file does not exist. */
  getUri(name: string): Promise<string | null>;
  copyFromUri(sourceUri: string, name: string): Promise<void>;
  writeBase64(name: string, base64: string): Promise<void>;
  /** Creates `name` only from a complete 200 response. Rejects if no response arrives. */
  downloadFile(
    url: string,
    headers: Record<string, string>,
    name: string,
    onProgress?: ProgressListener,
  ): Promise<TransferResult>;
  /** Posts the file as the whole request body. Rejects if no response arrives. */
  uploadFile(
    url: string,
    headers: Record<string, string>,
    name: string,
    onProgress: ProgressListener,
  ): Promise<TransferResult>;
  createUploadPart(name: string): Promise<UploadPart>;
  moveFile(sourceName: string, targetName: string): Promise<void>;
  /** Returns an empty list if `directory` does not exist. */
  listFiles(directory: string): Promise<FileInfo[]>;
  /** Deletes a file, or a directory with its contents. A missing `name` is not an error. */
  deletePath(name: string): Promise<void>;
}
