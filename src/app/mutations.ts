import { accountMutations } from '../features/account';
import { catalogueMutations } from '../features/catalogue';
import { checklistMutations } from '../features/checklists';
import { billingMutations, paymentMutations } from '../features/claims';
import { colourMutations } from '../features/colours';
import { companyMutations } from '../features/company';
import { documentMutations } from '../features/documents';
import { delayMutations } from '../features/delays';
import { handoverMutations } from '../features/handover';
import { houseTemplateMutations } from '../features/houseTemplates';
import { jobMutations } from '../features/jobs';
import { leadMutations } from '../features/leads';
import { maintenanceMutations } from '../features/maintenance';
import { messageMutations } from '../features/messages';
import { noteMutations } from '../features/notes';
import { priceListMutations } from '../features/priceList';
import { quoteMutations } from '../features/quotes';
import { shutdownMutations } from '../features/schedule';
import { stageTemplateMutations } from '../features/stageTemplates';
import { updateMutations } from '../features/updates';
import { variationMutations } from '../features/variations';
import type { MutationDefinition } from '../shared/sync';

export const MUTATIONS: MutationDefinition<unknown>[] = [
  ...accountMutations,
  ...billingMutations,
  ...catalogueMutations,
  ...checklistMutations,
  ...colourMutations,
  ...companyMutations,
  ...documentMutations,
  ...delayMutations,
  ...handoverMutations,
  ...houseTemplateMutations,
  ...jobMutations,
  ...leadMutations,
  ...maintenanceMutations,
  ...messageMutations,
  ...noteMutations,
  ...paymentMutations,
  ...priceListMutations,
  ...quoteMutations,
  ...shutdownMutations,
  ...stageTemplateMutations,
  ...updateMutations,
  ...variationMutations,
];
