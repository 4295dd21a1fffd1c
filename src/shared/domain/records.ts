import type { Schemas } from '../api';

type StaffRecords = Schemas['StaffRecords'];
type PortalRecords = Schemas['PortalRecords'];
type RecordLists = StaffRecords & Omit<PortalRecords, keyof StaffRecords>;

/** The `portal*` types are a customer's reduced views. A staff replica never holds them. */
export type RecordType = keyof RecordLists;
export type RecordOf<Type extends RecordType> = RecordLists[Type][number];
export type RecordSet = Partial<RecordLists>;

export interface RecordKey {
  recordType: RecordType;
  recordId: string;
}

export type AllowanceCost = RecordOf<'allowanceCost'>;
export type BillingSettings = RecordOf<'billingSettings'>;
export type ChecklistItem = Schemas['ChecklistItem'];
export type Claim = RecordOf<'claim'>;
export type ClaimSchedule = RecordOf<'claimSchedule'>;
export type ColourCategory = RecordOf<'colourCategory'>;
export type ColourOption = RecordOf<'colourOption'>;
export type Comment = RecordOf<'comment'>;
export type Company = RecordOf<'company'>;
export type Defect = RecordOf<'defect'>;
export type Delay = RecordOf<'delay'>;
export type DocumentRecord = RecordOf<'document'>;
export type DocumentRevision = RecordOf<'documentRevision'>;
export type EventRecord = RecordOf<'event'>;
export type Handover = RecordOf<'handover'>;
export type HolidayCalendar = RecordOf<'holidayCalendar'>;
export type HouseTemplate = RecordOf<'houseTemplate'>;
export type Invite = RecordOf<'invite'>;
export type Job = RecordOf<'job'>;
export type JobStage = RecordOf<'jobStage'>;
export type Lead = RecordOf<'lead'>;
export type MaintenanceRequest = RecordOf<'maintenanceRequest'>;
export type Member = RecordOf<'member'>;
export type Message = RecordOf<'message'>;
export type Note = RecordOf<'note'>;
export type Payment = RecordOf<'payment'>;
export type PortalCompany = RecordOf<'portalCompany'>;
export type PortalDelay = RecordOf<'portalDelay'>;
export type PortalJob = RecordOf<'portalJob'>;
export type PortalJobStage = RecordOf<'portalJobStage'>;
export type PortalMember = RecordOf<'portalMember'>;
export type PortalNote = RecordOf<'portalNote'>;
export type PortalQuote = RecordOf<'portalQuote'>;
export type PriceListItem = RecordOf<'priceListItem'>;
export type Quote = RecordOf<'quote'>;
export type ReadMarker = RecordOf<'readMarker'>;
export type Role = Schemas['Role'];
export type Selection = RecordOf<'selection'>;
export type Shutdown = RecordOf<'shutdown'>;
export type StageTemplate = RecordOf<'stageTemplate'>;
export type Variation = RecordOf<'variation'>;
