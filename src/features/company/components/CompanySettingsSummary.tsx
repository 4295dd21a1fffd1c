import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../shared/domain/phones';
import type { Company } from '../../../shared/domain/records';
import { DetailHeader, DetailRow, ListGroup, Notice, Screen, Section, Text } from '../../../shared/ui';
import { type CompanyFields, QUOTE_TEXT_NAMES } from '../domain/companyFields';
import { formatCountry, formatCurrency, formatRegion, formatTimezone } from '../domain/regionalLabels';

function SettingRow({ name, value }: { name: keyof CompanyFields; value: string | null }): ReactNode {
  const { t } = useTranslation('company');
  return <DetailRow label={t(`fields.${name}`)} value={value || t('notSet')} />;
}

export function CompanySettingsSummary({ company }: { company: Company }): ReactNode {
  const { t } = useTranslation('company');
  const checklist = company.handoverChecklist.length > 0 ? company.handoverChecklist : [t('notSet')];
  return (
    <Screen isRefreshable header={<DetailHeader title={t('settings.title')} />}>
      <Notice tone="neutral" message={t('settings.readOnly')} />
      <ListGroup>
        <SettingRow name="name" value={company.name} />
        <SettingRow name="taxNumber" value={company.taxNumber} />
        <SettingRow name="licenceNumber" value={company.licenceNumber} />
      </ListGroup>
      <Section title={t('sections.contact')}>
        <ListGroup>
          <SettingRow name="phone" value={company.phone && formatPhone(company.phone)} />
          <SettingRow name="email" value={company.email} />
          <SettingRow name="address" value={company.address} />
        </ListGroup>
      </Section>
      <Section title={t('sections.regional')}>
        <ListGroup>
          <SettingRow name="country" value={formatCountry(company.country)} />
          <SettingRow name="region" value={company.region && formatRegion(company.country, company.region)} />
          <SettingRow name="timezone" value={formatTimezone(company.timezone)} />
          <SettingRow name="currency" value={formatCurrency(company.currency)} />
          <SettingRow name="taxRate" value={t('settings.taxRate', { rate: Number(company.taxRate) })} />
        </ListGroup>
      </Section>
      <Section title={t('sections.quotes')}>
        <ListGroup>
          <SettingRow
            name="quoteValidityDays"
            value={
              company.quoteValidityDays ? t('settings.validity', { count: company.quoteValidityDays }) : null
            }
          />
          {QUOTE_TEXT_NAMES.map(name => (
            <SettingRow key={name} name={name} value={company[name]} />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('sections.jobs')}>
        <ListGroup>
          <SettingRow
            name="selectionDeadlineDays"
            value={t('settings.deadline', { count: company.selectionDeadlineDays })}
          />
          <SettingRow
            name="maintenancePeriodDays"
            value={t('settings.maintenancePeriod', { count: company.maintenancePeriodDays })}
          />
          <SettingRow
            name="allowanceMarginPercent"
            value={t('settings.allowanceMargin', { rate: Number(company.allowanceMarginPercent) })}
          />
        </ListGroup>
      </Section>
      <Section title={t('fields.handoverChecklist')}>
        <ListGroup>
          {checklist.map((text, index) => (
            <Text key={index} className="px-4 py-3">
              {text}
            </Text>
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
