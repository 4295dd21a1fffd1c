import { accountScreens } from '../features/account';
import { attentionScreens } from '../features/attention';
import { inviteScreens } from '../features/auth';
import { catalogueScreens } from '../features/catalogue';
import { claimScreens } from '../features/claims';
import { colourScreens } from '../features/colours';
import { companyScreens } from '../features/company';
import { dataExportScreens } from '../features/dataExport';
import { galleryScreens } from '../features/gallery';
import { documentScreens } from '../features/documents';
import { delayScreens } from '../features/delays';
import { handoverScreens } from '../features/handover';
import { houseTemplateScreens } from '../features/houseTemplates';
import { importScreens } from '../features/imports';
import { jobScreens } from '../features/jobs';
import { leadScreens } from '../features/leads';
import { maintenanceScreens } from '../features/maintenance';
import { messageScreens } from '../features/messages';
import { moreScreens } from '../features/more';
import { noteScreens } from '../features/notes';
import { overviewScreens } from '../features/overview';
import { ownerScreens } from '../features/owners';
import { priceListScreens } from '../features/priceList';
import { quoteScreens } from '../features/quotes';
import { runningJobScreens } from '../features/runningJobs';
import { scheduleScreens } from '../features/schedule';
import { staffScreens } from '../features/staff';
import { stageTemplateScreens } from '../features/stageTemplates';
import { syncStatusScreens } from '../features/syncStatus';
import { updateScreens } from '../features/updates';
import { variationScreens } from '../features/variations';
import type { ScreenMap } from '../shared/navigation';
import { RoleTabs } from './RoleTabs';

export const MEMBER_SCREENS: ScreenMap = {
  Tabs: RoleTabs,
  ...accountScreens,
  ...attentionScreens,
  ...catalogueScreens,
  ...claimScreens,
  ...colourScreens,
  ...companyScreens,
  ...dataExportScreens,
  ...galleryScreens,
  ...documentScreens,
  ...delayScreens,
  ...handoverScreens,
  ...houseTemplateScreens,
  ...inviteScreens,
  ...importScreens,
  ...jobScreens,
  ...leadScreens,
  ...maintenanceScreens,
  ...messageScreens,
  ...moreScreens,
  ...noteScreens,
  ...overviewScreens,
  ...ownerScreens,
  ...priceListScreens,
  ...quoteScreens,
  ...runningJobScreens,
  ...scheduleScreens,
  ...staffScreens,
  ...stageTemplateScreens,
  ...syncStatusScreens,
  ...updateScreens,
  ...variationScreens,
};
