import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { translateError } from '../../../shared/i18n/translateError';
import { reportUnexpectedError } from '../../../shared/lib/reportUnexpectedError';
import { useAppNavigation } from '../../../shared/navigation';
import { type PickedDocument, useServices } from '../../../shared/ports';
import { useWorkspace } from '../../../shared/sync';
import { useAction } from '../../../shared/ui';
import { uploadSpreadsheet } from '../application/uploadSpreadsheet';
import { mapColumn } from '../domain/columnMapping';
import type { ImportField, ImportKind, ImportOptions, ImportReport } from '../domain/importReport';
import type { ImportTarget } from '../domain/importTarget';

type ReadOptions = Omit<ImportOptions, 'kind' | 'quoteId'>;

export interface ImportDraft {
  step: 'columns' | 'preview' | 'result';
  document: PickedDocument;
  /** The user's choices. The server guesses the rest, in the same way on every upload. */
  options: ReadOptions;
  report: ImportReport;
  /** Whether `report.rows` predates the latest choice. */
  isStale: boolean;
}

export interface ImportViewModel {
  kind: ImportKind;
  draft: ImportDraft | null;
  errorMessage: string | null;
  isBusy: boolean;
  chooseFile(): void;
  selectSheet(sheetIndex: number): void;
  selectHeaderRow(headerRowNumber: number): void;
  selectField(columnIndex: number, field: ImportField | null): void;
  setShouldAddTax(shouldAddTax: boolean): void;
  showPreview(): void;
  confirmImport(): void;
  closeScreen(): void;
}

export function useImportScreen(target: ImportTarget): ImportViewModel {
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const { crashReporter, documentPicker } = useServices();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // A failure stays on the screen, because it says how to fix the file.
  const request = useAction(async (sendRequest: () => Promise<void>) => {
    setErrorMessage(null);
    await sendRequest().catch((error: unknown) => {
      reportUnexpectedError(crashReporter, error);
      setErrorMessage(translateError(error));
    });
  });

  usePreventRemove(draft?.step === 'preview', () => updateDraft(() => ({ step: 'columns' })));

  function updateDraft(getChanges: (current: ImportDraft) => Partial<ImportDraft>): void {
    if (!request.isRunning) {
      setErrorMessage(null);
      setDraft(current => current && { ...current, ...getChanges(current) });
    }
  }

  function replaceDraft(fetchDraft: (current: ImportDraft) => Promise<ImportDraft>): void {
    request.run(async () => setDraft(draft && (await fetchDraft(draft))));
  }

  async function fetchPreview(document: PickedDocument, options: ReadOptions): Promise<ImportDraft> {
    const report = await uploadSpreadsheet(workspace, '/imports/preview', document, {
      ...target,
      ...options,
    });
    return { step: 'columns', document, options, report, isStale: false };
  }

  async function pickAndPreview(): Promise<void> {
    const document = await documentPicker.pickDocument();
    if (document) {
      setDraft(await fetchPreview(document, {}));
    }
  }

  async function advanceToPreview(current: ImportDraft): Promise<ImportDraft> {
    const latest = current.isStale ? await fetchPreview(current.document, current.options) : current;
    return { ...latest, step: latest.report.missingFields.length > 0 ? 'columns' : 'preview' };
  }

  async function applyImport(current: ImportDraft): Promise<ImportDraft> {
    const options = { ...target, ...current.options };
    const report = await uploadSpreadsheet(workspace, '/imports', current.document, options);
    await workspace.engine.requestCycle();
    return { ...current, step: 'result', report };
  }

  function selectField(columnIndex: number, field: ImportField | null): void {
    updateDraft(({ options, report }) => {
      const columns = mapColumn(report, columnIndex, field);
      const mapping = columns.map(column => column.field);
      return {
        options: { ...options, mapping },
        report: { ...report, columns, missingFields: [] },
        isStale: true,
      };
    });
  }

  function setShouldAddTax(shouldAddTax: boolean): void {
    updateDraft(({ options, report }) => ({
      options: { ...options, shouldAddTax },
      report: { ...report, shouldAddTax },
      isStale: true,
    }));
  }

  return {
    kind: target.kind,
    draft,
    errorMessage,
    isBusy: request.isRunning,
    chooseFile: () => request.run(pickAndPreview),
    selectSheet: sheetIndex => replaceDraft(({ document }) => fetchPreview(document, { sheetIndex })),
    selectHeaderRow: headerRowNumber =>
      replaceDraft(({ document, report: { sheetIndex } }) =>
        fetchPreview(document, { sheetIndex, headerRowNumber }),
      ),
    selectField,
    setShouldAddTax,
    showPreview: () => replaceDraft(advanceToPreview),
    confirmImport: () => replaceDraft(applyImport),
    closeScreen: navigation.goBack,
  };
}
