// A staff record is also a valid value for its `portal*` type.
import { randomUUID } from 'node:crypto';
import type { LineItem } from '../../src/features/lineItems';
import type { ChecklistItem, RecordOf, RecordType, Role } from '../../src/shared/domain/records';
import type { Session } from '../../src/shared/session';

export const COMPANY_ID = '00000000-0000-4000-8000-000000000001';
export const CURRENT_MEMBER_ID = '00000000-0000-4000-8000-000000000002';
const UNRELATED_ID = '00000000-0000-4000-8000-000000000003';
const CREATED_AT = '2026-11-02T00:00:00.000000Z';

type Builder<Type extends RecordType> = (overrides?: Partial<RecordOf<Type>>) => RecordOf<Type>;

function defineBuilder<Type extends RecordType>(
  defaults: Omit<RecordOf<Type>, 'id' | 'companyId'>,
): Builder<Type> {
  return overrides =>
    ({ id: randomUUID(), companyId: COMPANY_ID, ...defaults, ...overrides }) as RecordOf<Type>;
}

export const buildCompany: Builder<'company'> = overrides => ({
  id: COMPANY_ID,
  name: 'Banksia Homes',
  taxNumber: null,
  currency: 'AUD',
  taxRate: '10.00',
  country: 'AU',
  region: 'VIC',
  timezone: 'Australia/Melbourne',
  phone: '+61391234567',
  email: 'office@example.com',
  address: null,
  selectionDeadlineDays: 30,
  maintenancePeriodDays: 365,
  handoverChecklist: ['Keys and remotes'],
  licenceNumber: null,
  logoPath: null,
  quoteInclusions: '',
  quoteExclusions: '',
  quoteTerms: '',
  quoteValidityDays: null,
  allowanceMarginPercent: '20.00',
  createdAt: CREATED_AT,
  ...overrides,
});

export const buildMember = defineBuilder<'member'>({
  authUid: UNRELATED_ID,
  role: 'sales',
  name: 'Test Member',
  email: 'member@example.com',
  phone: null,
  active: true,
  emailNotifications: true,
  updatesReadAt: null,
});

export const buildInvite = defineBuilder<'invite'>({
  email: 'invited@example.com',
  name: 'Test Invitee',
  role: 'sales',
  expiresAt: '2099-01-01T00:00:00.000000Z',
  usedAt: null,
  createdAt: CREATED_AT,
});

export const buildLead = defineBuilder<'lead'>({
  name: 'Test Buyer',
  phone: '+61412345678',
  email: 'buyer@example.com',
  siteAddress: '1 Test Street, Tarneit',
  source: 'web',
  status: 'new',
  notes: '',
  assigneeId: CURRENT_MEMBER_ID,
  jointOwnerId: null,
  isBackfilled: false,
  followUpOn: null,
  lostReason: null,
  history: [],
  createdBy: CURRENT_MEMBER_ID,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
});

export function buildLineItem(overrides?: Partial<LineItem>): LineItem {
  return {
    id: randomUUID(),
    section: '',
    kind: 'standard',
    description: 'Base house',
    qty: '1.000',
    unit: 'each',
    unitPrice: '1000.00',
    ...overrides,
  };
}

export const buildPriceListItem = defineBuilder<'priceListItem'>({
  code: null,
  description: 'Concrete piers',
  unit: 'm',
  unitPrice: '118.50',
  section: 'Site costs',
  kind: 'standard',
});

export const buildHouseTemplate = defineBuilder<'houseTemplate'>({
  name: 'Acacia 24',
  items: [buildLineItem()],
  inclusions: '',
  exclusions: '',
});

export const buildQuote = defineBuilder<'quote'>({
  leadId: UNRELATED_ID,
  number: 1001,
  version: 1,
  status: 'draft',
  items: [{ ...buildLineItem({ id: UNRELATED_ID }), sort: 0 }],
  discount: '0.00',
  subtotal: '1000.00',
  total: '1000.00',
  inclusions: '',
  exclusions: '',
  terms: '',
  validUntil: null,
  hideLinePrices: false,
  snapshot: null,
  sentAt: null,
  respondedAt: null,
  respondedBy: null,
  declineReason: null,
  acceptedByName: null,
  paperSignedOn: null,
  paperPhotoPath: null,
  paperRecordedBy: null,
  customerMemberId: null,
  jointOwnerId: null,
  isBackfilled: false,
  createdBy: CURRENT_MEMBER_ID,
  createdAt: CREATED_AT,
});

export const buildStageTemplate = defineBuilder<'stageTemplate'>({
  name: 'Base',
  order: 0,
  durationDays: 10,
  checklist: ['Slab poured'],
  archived: false,
});

export const buildJob = defineBuilder<'job'>({
  number: 1,
  leadId: UNRELATED_ID,
  quoteId: UNRELATED_ID,
  customerMemberId: UNRELATED_ID,
  jointOwnerId: null,
  isBackfilled: false,
  supervisorId: CURRENT_MEMBER_ID,
  soldBy: UNRELATED_ID,
  isEmailHeld: false,
  address: '1 Test Street, Tarneit',
  status: 'pre_construction',
  contractDate: '2026-11-02',
  startDate: null,
  originalFinish: null,
  originalDayCount: null,
  dueFinish: null,
  handoverDate: null,
  maintenanceEndsOn: null,
  createdAt: CREATED_AT,
});

export const buildJobStage = defineBuilder<'jobStage'>({
  jobId: UNRELATED_ID,
  templateId: UNRELATED_ID,
  name: 'Base',
  order: 0,
  state: 'not_started',
  durationDays: 10,
  pinnedStart: null,
  pinnedEnd: null,
  pinnedPreviousEnd: null,
  pinnedDelayDays: 0,
  plannedStart: null,
  plannedEnd: null,
  actualStart: null,
  actualEnd: null,
  checklist: [],
});

export const buildDelay = defineBuilder<'delay'>({
  jobId: UNRELATED_ID,
  stageId: UNRELATED_ID,
  authorId: CURRENT_MEMBER_ID,
  cause: 'rain',
  dayCount: 2,
  occurredOn: '2026-11-02',
  note: '',
  sharedWithCustomer: false,
  createdAt: CREATED_AT,
});

export const buildShutdown = defineBuilder<'shutdown'>({
  name: 'Christmas break',
  startDate: '2099-12-21',
  endDate: '2100-01-08',
});

export const buildNote = defineBuilder<'note'>({
  jobId: UNRELATED_ID,
  stageId: null,
  authorId: CURRENT_MEMBER_ID,
  text: 'Slab is down',
  photoPaths: [],
  lat: null,
  lng: null,
  sharedWithCustomer: false,
  createdAt: CREATED_AT,
});

export const buildDocument = defineBuilder<'document'>({
  jobId: UNRELATED_ID,
  title: 'Floor plan',
  category: 'plans',
  sharedWithCustomer: false,
  createdAt: CREATED_AT,
});

export const buildDocumentRevision = defineBuilder<'documentRevision'>({
  jobId: UNRELATED_ID,
  documentId: UNRELATED_ID,
  number: 1,
  filePath: `/files/${UNRELATED_ID}`,
  contentType: 'application/pdf',
  sizeBytes: 2_400_000,
  addedBy: CURRENT_MEMBER_ID,
  createdAt: CREATED_AT,
});

export const buildColourCategory = defineBuilder<'colourCategory'>({
  name: 'Roof',
  order: 0,
  housePart: null,
});

export const buildColourOption = defineBuilder<'colourOption'>({
  categoryId: UNRELATED_ID,
  name: 'Charcoal',
  hex: '#3A4048',
  imagePath: null,
  upgradePrice: '0.00',
  active: true,
});

export const buildSelection = defineBuilder<'selection'>({
  jobId: UNRELATED_ID,
  categoryId: UNRELATED_ID,
  optionId: null,
  status: 'open',
  lockedOption: null,
  lockedAt: null,
  chosenBy: null,
  submittedBy: null,
  unlockReason: null,
});

export const buildVariation = defineBuilder<'variation'>({
  jobId: UNRELATED_ID,
  number: 1,
  reason: 'Extra power points',
  status: 'draft',
  source: 'manual',
  allowanceItemId: null,
  items: [buildLineItem({ description: 'Double power point', qty: '8.000', unitPrice: '80.00' })],
  total: '640.00',
  extraWorkingDays: 0,
  sentAt: null,
  respondedAt: null,
  respondedBy: null,
  declineReason: null,
  signerName: null,
  signaturePath: null,
  priceAfterApproval: null,
  createdAt: CREATED_AT,
});

export const buildHandover = defineBuilder<'handover'>({
  jobId: UNRELATED_ID,
  checklist: [],
  signerName: null,
  signaturePath: null,
  signedAt: null,
  signedBy: null,
});

export const buildDefect = defineBuilder<'defect'>({
  jobId: UNRELATED_ID,
  description: 'Paint run on skirting',
  area: 'Bedroom 2',
  photoPaths: [],
  fixed: false,
  requestId: null,
  createdAt: CREATED_AT,
});

export const buildMaintenanceRequest = defineBuilder<'maintenanceRequest'>({
  jobId: UNRELATED_ID,
  raisedBy: UNRELATED_ID,
  title: 'Tap drips',
  description: '',
  area: 'Kitchen',
  photoPaths: [],
  priority: 'normal',
  assigneeId: null,
  status: 'open',
  scheduledDate: null,
  createdAt: CREATED_AT,
  resolvedAt: null,
});

export const buildComment = defineBuilder<'comment'>({
  requestId: UNRELATED_ID,
  authorId: CURRENT_MEMBER_ID,
  text: 'Plumber booked',
  createdAt: CREATED_AT,
});

export const buildMessage = defineBuilder<'message'>({
  jobId: UNRELATED_ID,
  number: 1,
  authorId: UNRELATED_ID,
  text: 'The slab is poured',
  photoPaths: [],
  isRecipient: true,
  occurredAt: CREATED_AT,
  createdAt: CREATED_AT,
});

export const buildReadMarker = defineBuilder<'readMarker'>({ jobId: UNRELATED_ID, messageNumber: 1 });

export const buildEvent = defineBuilder<'event'>({
  kind: 'stage_completed',
  isRecipient: true,
  actorId: UNRELATED_ID,
  jobId: null,
  subjectType: 'jobStage',
  subjectId: UNRELATED_ID,
  subjectName: 'Base',
  details: {
    reason: null,
    photoCount: null,
    assigneeName: null,
    ownerName: null,
    requestStatus: null,
    amount: null,
    dueDate: null,
  },
  occurredAt: CREATED_AT,
  createdAt: CREATED_AT,
});

export function buildChecklistItem(overrides?: Partial<ChecklistItem>): ChecklistItem {
  return {
    id: randomUUID(),
    text: 'Slab poured',
    done: false,
    doneBy: null,
    doneAt: null,
    notApplicableReason: null,
    addedBy: null,
    ...overrides,
  };
}

export function buildSession(role: Role, memberId = CURRENT_MEMBER_ID): Session {
  const membership = { memberId, companyId: COMPANY_ID, companyName: 'Banksia Homes', role };
  return {
    accessToken: `access-${memberId}`,
    refreshToken: `refresh-${memberId}`,
    account: { id: `account-${memberId}`, email: 'member@example.com', name: 'Test Member' },
    membership,
    memberships: [membership],
  };
}
