import Columns3 from 'lucide-react-native/icons/columns-3';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DetailHeader,
  IconTile,
  ListGroup,
  ListRow,
  ProgressSteps,
  RecordHeading,
  Screen,
} from '../../../shared/ui';
import type { ImportViewModel } from '../hooks/useImportScreen';
import { ExampleSheet } from './ExampleSheet';
import { StepFooter } from './StepFooter';

export function FileStep({ model }: { model: ImportViewModel }): ReactNode {
  const { t } = useTranslation('imports');
  const { kind, chooseFile } = model;
  return (
    <Screen
      header={<DetailHeader title={t(`kinds.${kind}.title`)} />}
      footer={<StepFooter model={model} label={t('file.choose')} icon={FileUp} onPress={chooseFile} />}
    >
      <ProgressSteps steps={['in_progress', 'not_started', 'not_started']} />
      <RecordHeading title={t('file.title')} subtitle={t('file.subtitle')} />
      <ExampleSheet kind={kind} />
      <ListGroup>
        <ListRow
          title={t('file.formatTitle')}
          subtitle={t('file.formatHint')}
          leading={<IconTile icon={FileSpreadsheet} />}
          maxLineCount={0}
        />
        <ListRow
          title={t('file.columnsTitle')}
          subtitle={t(`kinds.${kind}.columnsHint`)}
          leading={<IconTile icon={Columns3} />}
          maxLineCount={0}
        />
        <ListRow
          title={t('file.repeatTitle')}
          subtitle={t(`kinds.${kind}.repeatHint`)}
          leading={<IconTile icon={CopyCheck} />}
          maxLineCount={0}
        />
      </ListGroup>
    </Screen>
  );
}
