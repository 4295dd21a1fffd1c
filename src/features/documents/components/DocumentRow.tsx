import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getRevisionFile } from '../../../shared/domain/documents';
import type { DocumentRecord, DocumentRevision } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { formatShortDate } from '../../../shared/i18n/formatDates';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { useAppNavigation } from '../../../shared/navigation';
import { ActionSheet, IconButton } from '../../../shared/ui';
import { formatFileSize } from '../domain/fileText';
import { useDocumentActions } from '../hooks/useDocumentActions';
import { FileAttribute, FileRow } from './FileRow';

const CATEGORY_ICONS: Record<DocumentRecord['category'], LucideIcon> = {
  plans: DraftingCompass,
  contract: FilePenLine,
  permits: Stamp,
  certificates: Award,
  other: FileText,
};

export function DocumentRow({
  document,
  revision,
}: {
  document: DocumentRecord;
  revision: DocumentRevision;
}): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const actions = useDocumentActions(document);
  const canEdit = actions.length > 0;
  const { title, sharedWithCustomer: isShared } = document;
  return (
    <>
      <FileRow
        title={title}
        subtitle={joinDetails(
          revision.number > 1 && t('revisions.shortName', { number: revision.number }),
          formatShortDate(revision.createdAt),
          formatFileSize(revision.sizeBytes),
        )}
        icon={CATEGORY_ICONS[document.category]}
        fileName={getRevisionFile(revision).name}
        action={
          canEdit && (
            <IconButton
              icon={Ellipsis}
              variant="subtle"
              label={t('actions.options', { title })}
              onPress={menu.open}
            />
          )
        }
        onPress={() => navigation.navigate('Document', { documentId: document.id })}
      >
        {canEdit && (
          <FileAttribute icon={isShared ? Eye : Lock} label={t(isShared ? 'list.shared' : 'list.private')} />
        )}
      </FileRow>
      {menu.isOpen && <ActionSheet title={title} actions={actions} onClose={menu.close} />}
    </>
  );
}
