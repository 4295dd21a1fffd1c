import { hasPermission } from '../../../shared/domain/permissions';
import { sortBy } from '../../../shared/lib/collections';
import { useRecords } from '../../../shared/sync';
import type { SelectOption } from '../../../shared/ui';

export function useConsultantOptions(): SelectOption<string>[] {
  const consultants = useRecords('member').filter(
    member => member.active && hasPermission(member.role, 'manageSales'),
  );
  return sortBy(consultants, member => member.name).map(({ id, name }) => ({ value: id, label: name }));
}
