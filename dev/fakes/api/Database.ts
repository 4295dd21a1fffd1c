import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/shared/api';
import type { RecordKey } from '../../../src/shared/domain/records';
import { RecordTables } from '../../../src/shared/sync/RecordTables';

export type Account = Schemas['AccountSummary'] & { password: string };

export class Database {
  readonly epoch = randomUUID();
  /** Every write in order. A sync cursor is an index into it. */
  readonly changeLog: RecordKey[] = [];
  readonly records = new RecordTables(key => this.changeLog.push(key));
  readonly accountsByEmail = new Map<string, Account>();
  readonly accountsByAccessToken = new Map<string, Account>();
  readonly accountsByRefreshToken = new Map<string, Account>();
  readonly codesByEmail = new Map<string, string>();
  readonly emails: { to: string; text: string }[] = [];
  readonly filesById = new Map<string, Blob>();
  readonly responsesByIdempotencyKey = new Map<string, { fingerprint: string; body: unknown }>();
}
