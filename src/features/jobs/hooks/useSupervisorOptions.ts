import { useTranslation } from 'react-i18next';
import { hasPermission } from '../../../shared/domain/permissions';
import { normalizeForSearch } from '../../../shared/domain/text';
import { sortBy } from '../../../shared/lib/collections';
import { useRecords } from '../../../shared/sync';
import type { SelectOption } from '../../../shared/ui';

/** The members who can run a site, plus `selectedId`, who may since have been deactivated. */
export function useSupervisorOptions(selectedId: string | null): SelectOption<string | null>[] {
  const { t } = useTranslation(['jobs', 'common']);
  const members = useRecords('member').filter(
    member => member.id === selectedId || (member.active && hasPermission(member.role, 'manageSite')),
  );
  return [
    { value: null, label: t('unassigned') },
    ...sortBy(members, member => normalizeForSearch(member.name)).map(member => ({
      value: member.id,
      label: member.name,
      description: t(`common:roles.${member.role}`),
    })),
  ];
}
