import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPhone } from '../../../shared/domain/phones';
import type { Company } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { Avatar, Card, PendingPill, Photo, Text } from '../../../shared/ui';

/** The details that customers see at the top of a quote or invoice. */
export function LetterheadCard({ company }: { company: Company }): ReactNode {
  const { t } = useTranslation('company');
  const { id, name, logoPath, address, phone, email, country, taxNumber, licenceNumber } = company;
  const contactLines = [address, phone && formatPhone(phone), email].filter(Boolean);
  const registrations = joinDetails(
    taxNumber && t(country === 'AU' ? 'letterhead.abn' : 'letterhead.taxNumber', { taxNumber }),
    licenceNumber && t('letterhead.licence', { licenceNumber }),
  );
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {logoPath ? (
          <Photo path={logoPath} className="size-14 rounded-xl" />
        ) : (
          <Avatar name={name} tone="info" />
        )}
        <View className="flex-1 items-start gap-1">
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
            {name}
          </Text>
          <PendingPill recordId={id} />
        </View>
      </View>
      <Text variant="secondary" selectable maxFontSizeMultiplier={1.5}>
        {contactLines.join('\n') || t('letterhead.noContactDetails')}
      </Text>
      {registrations ? (
        <Text variant="caption" selectable className="border-t border-border pt-3">
          {registrations}
        </Text>
      ) : null}
    </Card>
  );
}
