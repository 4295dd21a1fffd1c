import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListGroup, ListRow, Section, Text } from '../../../shared/ui';

const CONTENTS = [
  { name: 'records', icon: Sheet },
  { name: 'photos', icon: Images },
  { name: 'documents', icon: FileText },
  { name: 'history', icon: Archive },
] as const;

export function ExportContents(): ReactNode {
  const { t } = useTranslation('dataExport');
  return (
    <Section title={t('contents.title')}>
      <ListGroup>
        {CONTENTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            title={t(`contents.${name}.title`)}
            subtitle={t(`contents.${name}.subtitle`)}
            leading={<IconTile icon={icon} />}
            maxLineCount={0}
          />
        ))}
      </ListGroup>
      <Text variant="secondary">{t('contents.excluded')}</Text>
    </Section>
  );
}
