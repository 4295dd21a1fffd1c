import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { indexCurrentRevisions, type Paperwork } from '../../../shared/domain/documents';
import type { DocumentRecord, DocumentRevision } from '../../../shared/domain/records';
import { createSearchMatcher, normalizeForSearch } from '../../../shared/domain/text';
import { sortBy } from '../../../shared/lib/collections';
import { useRecordsBy } from '../../../shared/sync';
import type { ListSection } from '../../../shared/ui';
import { DOCUMENT_CATEGORIES } from '../domain/documentSchema';
import { usePaperwork } from './documentHooks';

const MIN_SEARCHABLE_COUNT = 10;

export type DocumentListItem = { id: string; title: string } & (
  { document: DocumentRecord; revision: DocumentRevision } | { paperwork: Paperwork }
);

interface JobDocumentsViewModel {
  sections: ListSection<DocumentListItem>[];
  totalCount: number;
  isSearchable: boolean;
  query: string;
  setQuery(query: string): void;
}

export function useJobDocumentsScreen(jobId: string): JobDocumentsViewModel {
  const { t } = useTranslation('documents');
  const [query, setQuery] = useState('');
  const documents = useRecordsBy('document', 'jobId', jobId);
  const currentRevisions = indexCurrentRevisions(useRecordsBy('documentRevision', 'jobId', jobId));
  const paperworkItems = usePaperwork(jobId).map(paperwork => ({
    id: paperwork.kind,
    title: t(`paperwork.${paperwork.kind}`),
    paperwork,
  }));
  const documentItems = sortBy(documents, ({ title }) => normalizeForSearch(title)).flatMap(document => {
    const revision = currentRevisions.get(document.id);
    return revision ? { id: document.id, title: document.title, document, revision } : [];
  });
  const matchesQuery = createSearchMatcher(query);
  const isMatch = ({ title }: DocumentListItem): boolean => matchesQuery(normalizeForSearch(title));
  const totalCount = documentItems.length + paperworkItems.length;

  return {
    sections: [
      ...DOCUMENT_CATEGORIES.map(category => ({
        key: category,
        title: t(`categories.${category}`),
        data: documentItems.filter(item => item.document.category === category && isMatch(item)),
      })),
      { key: 'paperwork', title: t('paperwork.title'), data: paperworkItems.filter(isMatch) },
    ],
    totalCount,
    isSearchable: totalCount >= MIN_SEARCHABLE_COUNT || query !== '',
    query,
    setQuery,
  };
}
