import { useTranslation } from 'react-i18next';
import type { SelectOption } from '../../../shared/ui';
import { STAFF_ROLES, type StaffRole } from '../domain/staffRules';

export function useRoleOptions(): SelectOption<StaffRole>[] {
  const { t } = useTranslation(['staff', 'common']);
  return STAFF_ROLES.map(role => ({
    value: role,
    label: t(`common:roles.${role}`),
    description: t(`roleDescriptions.${role}`),
  }));
}
