import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../shared/navigation';
import { ColumnsStep } from '../components/ColumnsStep';
import { FileStep } from '../components/FileStep';
import { RowsStep } from '../components/RowsStep';
import { useImportScreen } from '../hooks/useImportScreen';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  const model = useImportScreen(route.params);
  const { draft } = model;
  if (!draft) {
    return <FileStep model={model} />;
  }
  if (draft.step === 'columns') {
    return <ColumnsStep model={model} draft={draft} />;
  }
  return <RowsStep key={draft.step} model={model} draft={draft} />;
}
