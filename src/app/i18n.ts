// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { accountStrings } from '../features/account';
import { attentionStrings } from '../features/attention';
import { authStrings } from '../features/auth';
import { catalogueStrings } from '../features/catalogue';
import { checklistStrings } from '../features/checklists';
import { claimStrings } from '../features/claims';
import { colourStrings } from '../features/colours';
import { companyStrings } from '../features/company';
import { crashReportStrings } from '../features/crashReports';
import { customerJobStrings } from '../features/customerJob';
import { dataExportStrings } from '../features/dataExport';
import { emailHoldStrings } from '../features/emailHold';
import { galleryStrings } from '../features/gallery';
import { documentStrings } from '../features/documents';
import { delayStrings } from '../features/delays';
import { handoverStrings } from '../features/handover';
import { houseTemplateStrings } from '../features/houseTemplates';
import { homeStrings } from '../features/home';
import { importStrings } from '../features/imports';
import { jobStrings } from '../features/jobs';
import { leadStrings } from '../features/leads';
import { lineItemStrings } from '../features/lineItems';
import { maintenanceStrings } from '../features/maintenance';
import { messageStrings } from '../features/messages';
import { moreStrings } from '../features/more';
import { noteStrings } from '../features/notes';
import { overviewStrings } from '../features/overview';
import { ownerStrings } from '../features/owners';
import { priceListStrings } from '../features/priceList';
import { quoteStrings } from '../features/quotes';
import { runningJobStrings } from '../features/runningJobs';
import { setupChecklistStrings } from '../features/setupChecklist';
import { scheduleStrings } from '../features/schedule';
import { staffStrings } from '../features/staff';
import { stageTemplateStrings } from '../features/stageTemplates';
import { syncStatusStrings } from '../features/syncStatus';
import { updateStrings } from '../features/updates';
import { variationStrings } from '../features/variations';
import commonStrings from '../shared/i18n/strings.en.json';

const ENGLISH_STRINGS = {
  common: commonStrings,
  account: accountStrings,
  attention: attentionStrings,
  auth: authStrings,
  catalogue: catalogueStrings,
  checklists: checklistStrings,
  claims: claimStrings,
  colours: colourStrings,
  company: companyStrings,
  crashReports: crashReportStrings,
  customerJob: customerJobStrings,
  dataExport: dataExportStrings,
  emailHold: emailHoldStrings,
  gallery: galleryStrings,
  documents: documentStrings,
  delays: delayStrings,
  handover: handoverStrings,
  houseTemplates: houseTemplateStrings,
  home: homeStrings,
  imports: importStrings,
  jobs: jobStrings,
  leads: leadStrings,
  lineItems: lineItemStrings,
  maintenance: maintenanceStrings,
  messages: messageStrings,
  more: moreStrings,
  notes: noteStrings,
  overview: overviewStrings,
  owners: ownerStrings,
  priceList: priceListStrings,
  quotes: quoteStrings,
  runningJobs: runningJobStrings,
  setupChecklist: setupChecklistStrings,
  schedule: scheduleStrings,
  staff: staffStrings,
  stageTemplates: stageTemplateStrings,
  syncStatus: syncStatusStrings,
  updates: updateStrings,
  variations: variationStrings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_STRINGS;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: ENGLISH_STRINGS },
  ns: Object.keys(ENGLISH_STRINGS),
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, never HTML.
  interpolation: { escapeValue: false },
});
