import type { ApiRequest } from '../api';
import type { DocumentUpload } from '../files/DocumentFiles';
import type { RouteTarget } from '../navigation';
import type { RecordEditor, RecordReader } from './RecordTables';

export interface MutationContext {
  companyId: string;
  memberId: string;
  /** When the member performed the action. */
  createdAt: string;
}

/** A queued change in the user's words. */
export interface MutationDescription {
  title: string;
  /** What the user typed, so that it can be recovered from "Not sent". */
  text?: string;
}

/** One kind of user action that works offline. `Payload` must be plain JSON data. */
export interface MutationDefinition<Payload> {
  /** Stored on phones with each queued payload: changing either needs a queue migration. */
  type: string;
  /** Whether the target is a new record, which later entries may refer to. */
  isCreate?: boolean;
  getTargetId(payload: Payload): string;
  /** Other records whose refused changes must also hold this action back. */
  getDependencyIds?(payload: Payload): string[];
  /** Files from `MemberFiles` to upload before the request. */
  getFilePaths?(payload: Payload): string[];
  /** A file from `DocumentFiles`. Entries that do not depend on this one are sent during its upload. */
  getDocumentUpload?(payload: Payload): DocumentUpload;
  buildRequest(payload: Payload, context: MutationContext): ApiRequest;
  /** Runs again on every change, possibly on records that already include it: it must only set values. */
  applyLocally(records: RecordEditor, payload: Payload, context: MutationContext): void;
  /** Called once, before `applyLocally`. */
  describeChange(records: RecordReader, payload: Payload): MutationDescription;
  /** The form that retrying a refused entry reopens. Without it, the same request is sent again. */
  getRetryRoute?(payload: Payload, rejectionId: string): RouteTarget;
}
