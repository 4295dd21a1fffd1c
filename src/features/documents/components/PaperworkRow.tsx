import KeyRound from 'lucide-react-native/icons/key-round';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Paperwork, PaperworkKind } from '../../../shared/domain/documents';
import { useAppNavigation } from '../../../shared/navigation';
import { Card } from '../../../shared/ui';
import { usePaperwork } from '../hooks/documentHooks';
import { FileRow } from './FileRow';

const KIND_ICONS = { colourSchedule: Palette, handoverCertificate: KeyRound };

export function PaperworkRow({ jobId, paperwork }: { jobId: string; paperwork: Paperwork }): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const { kind, file, isFinal } = paperwork;
  return (
    <FileRow
      title={t(`paperwork.${kind}`)}
      subtitle={isFinal ? t(`paperwork.${kind}Hint`) : t('paperwork.notFinal')}
      icon={KIND_ICONS[kind]}
      tone={isFinal ? 'info' : 'warning'}
      fileName={file.name}
      onPress={() => navigation.navigate('Paperwork', { jobId, kind })}
    />
  );
}

/** Renders nothing until the job has paperwork of `kind`. */
export function PaperworkLink({ jobId, kind }: { jobId: string; kind: PaperworkKind }): ReactNode {
  const paperwork = usePaperwork(jobId).find(item => item.kind === kind);
  return (
    paperwork && (
      <Card isFlush>
        <PaperworkRow jobId={jobId} paperwork={paperwork} />
      </Card>
    )
  );
}
