import CircleCheck from 'lucide-react-native/icons/circle-check';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SelectField, SubmitButton } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  Card,
  DetailHeader,
  EmptyState,
  IconTile,
  Notice,
  RecordHeading,
  Screen,
  Text,
} from '../../../shared/ui';
import { OfflineNotice } from '../components/OfflineNotice';
import { useReassignWorkScreen } from '../hooks/useReassignWorkScreen';

const WORK_ICONS = { leads: Users, jobs: HardHat, requests: Wrench };

export function ReassignWorkScreen({ route }: ScreenProps<'ReassignWork'>): ReactNode {
  const { t } = useTranslation('staff');
  const { form, name, groups, close } = useReassignWorkScreen(route.params.memberId);
  const header = <DetailHeader title={t('reassign.title')} />;
  if (groups.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={CircleCheck}
          title={t('reassign.emptyTitle')}
          message={t('reassign.emptyMessage', { name })}
        />
      </Screen>
    );
  }
  const footer = (
    <>
      <OfflineNotice />
      <SubmitButton form={form} label={t('reassign.submit')} />
      <Button label={t('reassign.later')} variant="link" onPress={close} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <RecordHeading title={t('reassign.heading')} subtitle={t('reassign.message', { name })} />
      {groups.map(({ kind, count, options }) => (
        <Card key={kind} className="gap-3">
          <View className="flex-row items-center gap-3">
            <IconTile icon={WORK_ICONS[kind]} />
            <Text variant="cardTitle" className="flex-1">
              {t(`reassign.counts.${kind}`, { count })}
            </Text>
          </View>
          <SelectField form={form} name={kind} label={t(`reassign.fields.${kind}`)} options={options} />
        </Card>
      ))}
      <Notice tone="neutral" message={t('reassign.history')} />
    </Screen>
  );
}
