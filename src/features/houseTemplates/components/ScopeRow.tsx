import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  createTextSchema,
  FormSheet,
  LONG_TEXT_LIMIT,
  TabbedTextField,
  useAppForm,
} from '../../../shared/forms';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { Card, IconTile, ListRow } from '../../../shared/ui';
import type { TemplateScope } from '../domain/templateFields';

const SCOPE_NAMES = ['inclusions', 'exclusions'] as const;

interface ScopeProps {
  scope: TemplateScope;
  onChange(scope: TemplateScope): void;
}

function ScopeSheet({ scope, onChange, onClose }: ScopeProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation(['houseTemplates', 'common']);
  const textSchema = createTextSchema(LONG_TEXT_LIMIT);
  const form = useAppForm({
    schema: z.object({ inclusions: textSchema, exclusions: textSchema }),
    defaultValues: scope,
    onSubmit: newScope => {
      onChange(newScope);
      onClose();
    },
  });
  const tabs = SCOPE_NAMES.map(name => ({ name, label: t(`scope.${name}`), hint: t('scope.hint') }));
  return (
    <FormSheet title={t('scope.title')} form={form} submitLabel={t('common:actions.done')} onClose={onClose}>
      <TabbedTextField form={form} label={t('scope.title')} tabs={tabs} />
    </FormSheet>
  );
}

export function ScopeRow({ scope, onChange }: ScopeProps): ReactNode {
  const { t } = useTranslation('houseTemplates');
  const sheet = useDisclosure();
  return (
    <Card isFlush>
      <ListRow
        title={t('scope.title')}
        subtitle={t(scope.inclusions || scope.exclusions ? 'scope.custom' : 'scope.companyDefaults')}
        leading={<IconTile icon={ScrollText} />}
        onPress={sheet.open}
      />
      {sheet.isOpen && <ScopeSheet scope={scope} onChange={onChange} onClose={sheet.close} />}
    </Card>
  );
}
