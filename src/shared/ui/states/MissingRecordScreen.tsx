import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { Button } from '../buttons/Button';
import { DetailHeader } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

/** Replaces a detail screen whose record was deleted elsewhere. */
export function MissingRecordScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen header={<DetailHeader title={title} />}>
      <EmptyState icon={FileX} title={t('states.missingTitle')} message={t('states.missingMessage')}>
        <Button label={t('actions.goBack')} variant="secondary" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
