import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { buildRequest } from '../../../shared/api';
import { DeclineSheet } from '../../../shared/forms';
import { useObservable } from '../../../shared/lib/Observable';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { useAppNavigation } from '../../../shared/navigation';
import { useCompany, useWorkspace } from '../../../shared/sync';
import { Button, Text, useToast } from '../../../shared/ui';

export function ResponseButtons({ variationId }: { variationId: string }): ReactNode {
  const { t } = useTranslation('variations');
  const { navigate } = useAppNavigation();
  const declineSheet = useDisclosure();
  const workspace = useWorkspace();
  const company = useCompany();
  const showToast = useToast();
  const isOffline = useObservable(workspace.engine.failure) === 'offline';

  async function declineVariation(reason: string): Promise<void> {
    const path = { variation_id: variationId };
    await workspace.sendOnline(
      buildRequest('post', '/variations/{variation_id}/decline', { path, body: { reason } }),
    );
    declineSheet.close();
    showToast(t('response.declined'));
  }

  return (
    <>
      {isOffline && (
        <Text variant="caption" className="-my-1 text-center">
          {t('response.offline')}
        </Text>
      )}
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
        <DeclineSheet
          title={t('response.declineTitle')}
          submitLabel={t('response.declineConfirm')}
          hint={t('response.reasonHint', { company: company.name })}
          onDecline={declineVariation}
          onClose={declineSheet.close}
        />
      )}
    </>
  );
}
