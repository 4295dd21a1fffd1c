import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { useMemberName } from '../../../shared/sync';
import { ListRow, Photo, PhotoViewer } from '../../../shared/ui';

interface SignedPageRowProps {
  photoPath: string;
  recordedBy?: string | null;
}

export function SignedPageRow({ photoPath, recordedBy }: SignedPageRowProps): ReactNode {
  const { t } = useTranslation('quotes');
  const viewer = useDisclosure();
  const name = useMemberName(recordedBy);
  return (
    <View>
      <ListRow
        title={t('paper.view')}
        subtitle={name && t('paper.recordedBy', { name })}
        leading={<Photo path={photoPath} className="size-11 rounded-xl border border-border" />}
        onPress={viewer.open}
      />
      {viewer.isOpen && <PhotoViewer paths={[photoPath]} initialIndex={0} onClose={viewer.close} />}
    </View>
  );
}
