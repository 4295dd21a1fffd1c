import type { AxiosRequestHeaders } from 'axios';
import { toBusinessDate } from '../../../src/shared/domain/dates';
import { hasPermission, type Permission } from '../../../src/shared/domain/permissions';
import type { Company, Member, RecordOf, RecordType } from '../../../src/shared/domain/records';
import type { MutationContext, MutationDefinition } from '../../../src/shared/sync';
import type { RecordTables } from '../../../src/shared/sync/RecordTables';
import type { Account, Database } from './Database';
import { createError } from './errors';

/** One request's caller and clock. Reading `account` or `actor` is what authenticates the request. */
export class RequestContext {
  readonly records: RecordTables;
  readonly now: string;

  constructor(
    readonly database: Database,
    private readonly headers: AxiosRequestHeaders,
  ) {
    this.records = database.records;
    this.now = new Date(this.getHeader('X-Test-Time') ?? Date.now()).toISOString();
  }

  get account(): Account {
    const accessToken = this.getHeader('Authorization')?.replace('Bearer ', '') ?? '';
    const account = this.database.accountsByAccessToken.get(accessToken);
    if (!account) {
      throw createError(401, 'invalid_token', 'the Authorization header has no known bearer token');
    }
    return account;
  }

  get actor(): Member {
    const [member] = this.records.listRecordsBy('member', 'authUid', this.account.id);
    if (!member) {
      throw createError(403, 'forbidden', `account ${this.account.id} is not a member of a company`);
    }
    return member;
  }

  get company(): Company {
    return this.getRecord('company', this.actor.companyId);
  }

  get today(): string {
    return toBusinessDate(this.now, this.company.timezone);
  }

  get mutationContext(): MutationContext {
    return { companyId: this.company.id, memberId: this.actor.id, createdAt: this.now };
  }

  getHeader(name: string): string | undefined {
    return this.headers.get(name)?.toString();
  }

  getRecord<Type extends RecordType>(type: Type, id: string): RecordOf<Type> {
    const record = this.records.getRecord(type, id);
    if (!record) {
      throw createError(404, 'not_found', `${type} ${id} does not exist`);
    }
    return record;
  }

  /** Runs the app's own local effect of an action on the server's records. */
  applyMutation<Payload>(definition: MutationDefinition<Payload>, payload: NoInfer<Payload>): void {
    definition.applyLocally(this.records, payload, this.mutationContext);
  }

  checkPermission(permission: Permission): void {
    if (!hasPermission(this.actor.role, permission)) {
      throw createError(403, 'forbidden', `role=${this.actor.role} lacks permission=${permission}`);
    }
  }
}
