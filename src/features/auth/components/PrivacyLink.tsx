import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/ui';
import { useOpenPrivacyPolicy } from '../hooks/useOpenPrivacyPolicy';

export function PrivacyLink(): ReactNode {
  const { t } = useTranslation('auth');
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  return (
    <Button label={t('privacyPolicy')} variant="link" className="self-start" onPress={openPrivacyPolicy} />
  );
}
