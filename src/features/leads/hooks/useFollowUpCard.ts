import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../../shared/domain/dates';
import type { Lead } from '../../../shared/domain/records';
import { formatWeekdayDate } from '../../../shared/i18n/formatDates';
import { type Disclosure, useDisclosure } from '../../../shared/lib/useDisclosure';
import { buildPatch, useMemberName, useMutate, useToday } from '../../../shared/sync';
import { type SelectOption, type Tone, useAction } from '../../../shared/ui';
import { updateLead } from '../application/leadMutations';
import type { LeadFields } from '../domain/leadSchema';
import { useConsultantOptions } from './useConsultantOptions';

interface FollowUpCardViewModel {
  followUp: { title: string; subtitle?: string; tone: Tone };
  consultantName: string;
  consultantOptions: SelectOption<string>[];
  dateSheet: Disclosure;
  consultantSheet: Disclosure;
  saveFields(fields: Partial<LeadFields>): void;
}

export function useFollowUpCard(lead: Lead): FollowUpCardViewModel {
  const { t } = useTranslation('leads');
  const mutate = useMutate();
  const today = useToday();
  const dateSheet = useDisclosure();

  const saving = useAction(async (fields: Partial<LeadFields>) => {
    dateSheet.close();
    const patch = buildPatch(lead, fields);
    if (patch) {
      await mutate(updateLead, { id: lead.id, patch });
    }
  });

  function describeFollowUp(): FollowUpCardViewModel['followUp'] {
    if (!lead.followUpOn) {
      return { title: t('followUp.notSet'), tone: 'neutral' };
    }
    const dayCount = countDaysBetween(today, lead.followUpOn);
    const subtitle = formatWeekdayDate(lead.followUpOn);
    return dayCount < 0
      ? { title: t('followUp.overdueTitle', { count: -dayCount }), subtitle, tone: 'danger' }
      : { title: t('followUp.upcomingTitle', { count: dayCount }), subtitle, tone: 'info' };
  }

  return {
    followUp: describeFollowUp(),
    consultantName: useMemberName(lead.assigneeId) ?? '',
    consultantOptions: useConsultantOptions(),
    dateSheet,
    consultantSheet: useDisclosure(),
    saveFields: saving.run,
  };
}
