/** A write to the phone's storage failed, usually because the disk is full. */
export class StorageError extends Error {}

export function throwStorageError(cause: unknown): never {
  throw new StorageError(`a storage write failed: ${String(cause)}`);
}
