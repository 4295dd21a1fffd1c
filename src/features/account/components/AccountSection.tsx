import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { useSessionState } from '../../../shared/session';
import { Icon, IconTile, ListGroup, ListRow, Section } from '../../../shared/ui';
import { useOpenPrivacyPolicy } from '../../auth';

export function AccountSection(): ReactNode {
  const { t } = useTranslation(['account', 'auth']);
  const navigation = useAppNavigation();
  const state = useSessionState();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const companyCount = state.status === 'signedIn' ? state.session.memberships.length : 0;
  return (
    <Section title={t('section')}>
      <ListGroup>
        <ListRow
          title={t('companies.title')}
          subtitle={t('companies.subtitle', { count: companyCount })}
          leading={<IconTile icon={ArrowLeftRight} tone="neutral" />}
          onPress={() => navigation.navigate('SwitchCompany')}
        />
        <ListRow
          title={t('password.title')}
          subtitle={t('password.subtitle')}
          leading={<IconTile icon={LockKeyhole} tone="neutral" />}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          title={t('auth:privacyPolicy')}
          subtitle={t('privacySubtitle')}
          leading={<IconTile icon={ShieldCheck} tone="neutral" />}
          trailing={<Icon icon={ExternalLink} color="muted-foreground" size={18} />}
          onPress={openPrivacyPolicy}
        />
        <ListRow
          title={t('deletion.title')}
          subtitle={t('deletion.subtitle')}
          leading={<IconTile icon={UserX} tone="danger" />}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Section>
  );
}
