import type { Schemas } from '../../../src/shared/api';
import type { Quote, RecordSet, RecordType } from '../../../src/shared/domain/records';
import { defineRoute } from './defineRoute';
import { refreshJobStatuses } from './jobs';
import type { RequestContext } from './RequestContext';

const STORED_TYPES: RecordType[] = [
  'company',
  'member',
  'invite',
  'lead',
  'quote',
  'stageTemplate',
  'job',
  'jobStage',
  'note',
  'colourCategory',
  'colourOption',
  'selection',
  'handover',
  'maintenanceRequest',
];

function listChangedRecords({ database, records }: RequestContext, cursor: number): RecordSet {
  const changedIds = new Set(database.changeLog.slice(cursor).map(key => key.recordId));
  return Object.fromEntries(
    STORED_TYPES.map(type => [type, records.listRecords(type).filter(({ id }) => changedIds.has(id))]),
  );
}

function listNewestSentQuotes({ actor, records }: RequestContext): Quote[] {
  const sentQuotes = records.listRecordsBy('quote', 'customerMemberId', actor.id);
  return sentQuotes.filter(
    quote => !sentQuotes.some(other => other.leadId === quote.leadId && other.version > quote.version),
  );
}

/** A staff record is a valid value for its `portal*` type, so this selects records and omits no fields. */
function listPortalRecords(context: RequestContext): RecordSet {
  const { actor, records } = context;
  const jobs = records.listRecordsBy('job', 'customerMemberId', actor.id);
  const isOwn = ({ jobId }: { jobId: string }) => jobs.some(job => job.id === jobId);
  return {
    portalCompany: [context.company],
    member: [actor],
    portalMember: records.listRecords('member').filter(member => member.role !== 'customer'),
    portalQuote: listNewestSentQuotes(context).map(quote => ({ ...quote, items: quote.items ?? [] })),
    portalJob: [...jobs],
    portalJobStage: records.listRecords('jobStage').filter(isOwn),
    portalNote: records.listRecordsBy('note', 'sharedWithCustomer', true).filter(isOwn),
    colourCategory: [...records.listRecords('colourCategory')],
    colourOption: [...records.listRecordsBy('colourOption', 'active', true)],
    selection: records.listRecords('selection').filter(isOwn),
    handover: records.listRecords('handover').filter(isOwn),
    maintenanceRequest: records.listRecords('maintenanceRequest').filter(isOwn),
  };
}

// The app reads a missing record type as an empty list, which makes both casts safe.
export const pullRoutes = [
  defineRoute('get', '/sync', (context, { query }) => {
    context.checkPermission('actAsStaff');
    refreshJobStatuses(context);
    const { epoch, changeLog } = context.database;
    return {
      epoch,
      role: context.actor.role,
      cursor: changeLog.length,
      latestCursor: changeLog.length,
      records: listChangedRecords(context, Number(query?.cursor ?? 0)) as Schemas['StaffRecords'],
      deleted: [],
      snapshot: null,
    };
  }),

  defineRoute('get', '/portal', context => {
    refreshJobStatuses(context);
    return listPortalRecords(context) as Schemas['PortalRecords'];
  }),
];
