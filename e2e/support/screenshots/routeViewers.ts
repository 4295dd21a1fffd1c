import type { Role } from '../../../src/shared/domain/records';
import type { RouteName, TabParams } from '../../../src/shared/navigation';

/** A visitor is signed out, or has not opened a company. */
type Viewer = Role | 'visitor';

const VISITOR: Viewer[] = ['visitor'];
const ADMIN: Viewer[] = ['admin'];
const SALES: Viewer[] = ['admin', 'sales'];
const SITE: Viewer[] = ['admin', 'supervisor'];
const STAFF: Viewer[] = ['admin', 'sales', 'supervisor'];
const CUSTOMER: Viewer[] = ['customer'];
const MEMBERS: Viewer[] = [...STAFF, ...CUSTOMER];

/** Who can reach each route, and so must have a screenshot of it. */
export const ROUTE_VIEWERS: Record<Exclude<RouteName, 'Tabs'> | keyof TabParams, Viewer[]> = {
  // Before a company is open
  SignIn: VISITOR,
  ForgotPassword: VISITOR,
  ResetPassword: VISITOR,
  RedeemInvite: [...VISITOR, ...MEMBERS],
  RegistrationEmail: VISITOR,
  Registration: VISITOR,
  CompanyPicker: VISITOR,
  CompanySetup: VISITOR,

  // Account and company
  Profile: MEMBERS,
  ChangePassword: MEMBERS,
  DeleteAccount: [...VISITOR, ...MEMBERS],
  More: STAFF,
  SwitchCompany: MEMBERS,
  CompanySettings: STAFF,
  CompanySettingsSection: STAFF,
  Staff: STAFF,
  InviteStaff: ADMIN,
  ReassignWork: ADMIN,
  DataExport: ADMIN,
  Overview: ADMIN,
  OverviewJobs: ADMIN,
  OverviewLeads: ADMIN,

  // Sales
  Leads: STAFF,
  LeadDetail: STAFF,
  Quote: STAFF,
  HouseTemplates: STAFF,
  HouseTemplate: STAFF,
  PriceList: STAFF,
  LeadForm: SALES,
  QuoteEditor: SALES,
  PriceListItem: SALES,
  Import: SALES,
  ConvertLead: SALES,
  Quotes: MEMBERS,
  QuotePdf: MEMBERS,
  CustomerQuote: CUSTOMER,

  // Templates
  ColourCatalogue: STAFF,
  ColourCategory: STAFF,
  StageTemplates: STAFF,
  ColourCategoryForm: ADMIN,
  ColourOptionForm: ADMIN,
  StageTemplateForm: ADMIN,

  // Site
  Jobs: STAFF,
  NeedsAttention: STAFF,
  JobDetail: STAFF,
  StageDetail: STAFF,
  JobHistory: STAFF,
  NoteForm: STAFF,
  EditNote: STAFF,
  BuildSchedule: STAFF,
  ScheduleChart: STAFF,
  NonWorkingDays: STAFF,
  DocumentForm: STAFF,
  EditDocument: STAFF,
  DocumentRevisions: STAFF,
  Inbox: STAFF,
  EditJob: SITE,
  DelayForm: SITE,
  ShutdownForm: ADMIN,
  JobGallery: MEMBERS,
  JobDocuments: MEMBERS,
  Document: MEMBERS,
  Paperwork: MEMBERS,
  JobMessages: MEMBERS,
  Progress: CUSTOMER,

  // Money
  JobMoney: MEMBERS,
  Claim: MEMBERS,
  ClaimPdf: MEMBERS,
  JobVariations: MEMBERS,
  Variation: MEMBERS,
  VariationPdf: MEMBERS,
  Receivables: STAFF,
  BillingSettings: STAFF,
  JobAllowances: STAFF,
  VariationEditor: STAFF,
  PaymentForm: ADMIN,
  JobClaimSchedule: ADMIN,
  CompanyClaimSchedule: ADMIN,
  RunningJob: ADMIN,
  OpeningBalance: ADMIN,
  VariationApproval: CUSTOMER,

  // Owners, colours, handover and maintenance
  Home: CUSTOMER,
  Account: CUSTOMER,
  Colours: CUSTOMER,
  Requests: CUSTOMER,
  Owners: STAFF,
  JobSelections: STAFF,
  Maintenance: STAFF,
  JobRequests: STAFF,
  DefectForm: SITE,
  Handover: MEMBERS,
  RequestDetail: MEMBERS,
  RequestForm: MEMBERS,
  Updates: MEMBERS,
  PendingChanges: MEMBERS,
};
