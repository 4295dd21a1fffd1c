import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v5 } from 'uuid';
import { NetworkError } from '../../api';
import { getLetterhead } from '../../domain/documents';
import { translateError } from '../../i18n/translateError';
import { useObservable } from '../../lib/Observable';
import { useServices } from '../../ports';
import { queryKeys, useCompany, useWorkspace } from '../../sync';
import { type AsyncAction, useAction } from '../hooks/useAction';

export interface PdfSource {
  url: string;
  /** The cached file is deleted when this record leaves a customer's portal. */
  recordId: string;
  /** Must change whenever the content at `url` does, apart from its letterhead. */
  contentKey?: string;
  /** The name that the recipient of a shared copy sees. */
  sharedFileName: string;
  /** Delays the download: the server's PDF would lack a change that is still queued. */
  hasUnsentChanges?: boolean;
}

type PdfState =
  | { status: 'loading' | 'unsent' | 'offline' }
  | { status: 'failed'; message: string }
  | { status: 'ready'; uri: string };

interface PdfViewModel {
  state: PdfState;
  sharePdf: AsyncAction<[uri: string]>;
  retryLoad(): void;
  reportRenderError(): void;
}

export function usePdfDocument({
  url,
  recordId,
  contentKey,
  sharedFileName,
  hasUnsentChanges,
}: PdfSource): PdfViewModel {
  const { t } = useTranslation();
  const { engine, files } = useWorkspace();
  const company = useCompany();
  const { shareFile } = useServices();
  const syncFailure = useObservable(engine.failure);
  const [renderAttempt, setRenderAttempt] = useState(0);
  const [unreadableUri, setUnreadableUri] = useState<string>();

  // `renderAttempt` makes a retry download again instead of reading the same unreadable file.
  const fingerprint = v5(JSON.stringify([contentKey, getLetterhead(company), renderAttempt]), v5.URL);
  const fileName = `${recordId}-${fingerprint}.pdf`;
  const download = useQuery({
    queryKey: queryKeys.fileUri(url, fileName),
    queryFn: () => files.getDocumentUri(url, fileName),
    enabled: !hasUnsentChanges,
  });

  const sharePdf = useAction((uri: string) =>
    shareFile({
      uri,
      fileName: sharedFileName,
      mimeType: 'application/pdf',
    }),
  );

  function getState(): PdfState {
    if (hasUnsentChanges) {
      return { status: syncFailure ? 'unsent' : 'loading' };
    }
    if (download.data) {
      return download.data === unreadableUri
        ? { status: 'failed', message: t('pdf.unreadable') }
        : { status: 'ready', uri: download.data };
    }
    if (download.error instanceof NetworkError) {
      return { status: 'offline' };
    }
    return download.error
      ? { status: 'failed', message: translateError(download.error) }
      : { status: 'loading' };
  }

  function retryLoad(): void {
    if (hasUnsentChanges) {
      void engine.requestCycle();
    } else if (download.data) {
      setRenderAttempt(renderAttempt + 1);
    } else {
      void download.refetch();
    }
  }

  return { state: getState(), sharePdf, retryLoad, reportRenderError: () => setUnreadableUri(download.data) };
}
