import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useObservable } from '../../../shared/lib/Observable';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { useAppNavigation } from '../../../shared/navigation';
import { useWorkspace } from '../../../shared/sync';
import { Button, Notice } from '../../../shared/ui';
import { DeclineVariationSheet } from './DeclineVariationSheet';

export function ResponseButtons({ variationId }: { variationId: string }): ReactNode {
  const { t } = useTranslation('variations');
  const { navigate } = useAppNavigation();
  const declineSheet = useDisclosure();
  const isOffline = useObservable(useWorkspace().engine.failure) === 'offline';
  return (
    <>
      {isOffline && <Notice tone="warning" message={t('response.offline')} />}
      <View className="flex-row gap-2.5">
        <Button
          label={t('response.decline')}
          variant="secondary"
          onPress={declineSheet.open}
          className="grow"
        />
        <Button
          label={t('response.approve')}
          icon={PenLine}
          onPress={() => navigate('VariationApproval', { variationId })}
          className="shrink grow-[2]"
        />
      </View>
      {declineSheet.isOpen && (
        <DeclineVariationSheet variationId={variationId} onClose={declineSheet.close} />
      )}
    </>
  );
}
