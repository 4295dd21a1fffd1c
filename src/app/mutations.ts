import { accountMutations } from '../features/account';
import { catalogueMutations } from '../features/catalogue';
import { colourMutations } from '../features/colours';
import { companyMutations } from '../features/company';
import { handoverMutations } from '../features/handover';
import { jobMutations } from '../features/jobs';
import { leadMutations } from '../features/leads';
import { maintenanceMutations } from '../features/maintenance';
import { noteMutations } from '../features/notes';
import { quoteMutations } from '../features/quotes';
import { stageTemplateMutations } from '../features/stageTemplates';
import { updateMutations } from '../features/updates';
import type { MutationDefinition } from '../shared/sync';

export const MUTATIONS: MutationDefinition<unknown>[] = [
  ...accountMutations,
  ...catalogueMutations,
  ...colourMutations,
  ...companyMutations,
  ...handoverMutations,
  ...jobMutations,
  ...leadMutations,
  ...maintenanceMutations,
  ...noteMutations,
  ...quoteMutations,
  ...stageTemplateMutations,
  ...updateMutations,
];
