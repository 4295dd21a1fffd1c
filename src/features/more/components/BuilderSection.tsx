import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../shared/domain/phones';
import { useCompany } from '../../../shared/sync';
import {
  ActionTiles,
  DetailRow,
  IconTile,
  ListGroup,
  ListRow,
  Section,
  useContactActions,
} from '../../../shared/ui';

export function BuilderSection(): ReactNode {
  const { t } = useTranslation(['more', 'company']);
  const company = useCompany();
  const contactActions = useContactActions(company);
  const hasContactDetails = contactActions.length > 0;
  return (
    <Section title={t('account.builder')}>
      <ListGroup>
        <ListRow
          title={company.name}
          subtitle={hasContactDetails ? null : t('account.noContactDetails')}
          leading={<IconTile icon={HardHat} />}
        />
        {company.phone && <DetailRow label={t('company:fields.phone')} value={formatPhone(company.phone)} />}
        {company.email && <DetailRow label={t('company:fields.email')} value={company.email} />}
        {company.address && <DetailRow label={t('company:fields.address')} value={company.address} />}
      </ListGroup>
      {hasContactDetails && <ActionTiles actions={contactActions} />}
    </Section>
  );
}
