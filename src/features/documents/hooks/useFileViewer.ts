import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { NetworkError } from '../../../shared/api';
import type { DocumentFile } from '../../../shared/domain/documents';
import { translateError } from '../../../shared/i18n/translateError';
import { useObservable } from '../../../shared/lib/Observable';
import { queryKeys, useWorkspace } from '../../../shared/sync';

export type FileState =
  | { status: 'offline' | 'unsent' }
  | { status: 'loading'; fraction: number }
  | { status: 'failed'; message: string }
  | { status: 'ready' | 'unreadable'; uri: string };

interface FileViewerViewModel {
  state: FileState;
  retryLoad(): void;
  reportRenderError(): void;
}

export function useFileViewer(file: DocumentFile, hasUnsentChanges: boolean): FileViewerViewModel {
  const { documents, engine } = useWorkspace();
  const syncFailure = useObservable(engine.failure);
  const fraction = useObservable(documents.progressByName).get(file.name);
  const isLocal = useObservable(documents.localNames).has(file.name);
  const [unreadableUri, setUnreadableUri] = useState<string>();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.fileUri(file.url, file.name),
    queryFn: () => documents.getFileUri(file),
    enabled: !hasUnsentChanges,
  });
  const isTransferring = fraction !== undefined;

  // An upload moves the file, and a background download can succeed after this one failed.
  useEffect(() => {
    if (isLocal && !isTransferring && !hasUnsentChanges) {
      void refetch({ cancelRefetch: false });
    }
  }, [isLocal, isTransferring, hasUnsentChanges, refetch]);

  function getState(): FileState {
    if (hasUnsentChanges && syncFailure) {
      return { status: 'unsent' };
    }
    if (data && !hasUnsentChanges) {
      return { status: data === unreadableUri ? 'unreadable' : 'ready', uri: data };
    }
    if (!error || isFetching) {
      return { status: 'loading', fraction: fraction ?? 0 };
    }
    return error instanceof NetworkError
      ? { status: 'offline' }
      : { status: 'failed', message: translateError(error) };
  }

  return {
    state: getState(),
    retryLoad: () => void (hasUnsentChanges ? engine.requestCycle() : refetch()),
    reportRenderError: () => setUnreadableUri(data),
  };
}
