import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { CountBadge, IconButton } from '../../../shared/ui';
import { useInboxUnreadCount } from '../hooks/inboxHooks';

export function InboxButton(): ReactNode {
  const { t } = useTranslation(['messages', 'common']);
  const navigation = useAppNavigation();
  const count = useInboxUnreadCount();
  const label = t('inbox.open');
  return (
    <View>
      <IconButton
        icon={MessageCircle}
        variant="muted"
        label={count > 0 ? t('common:labelWithUnreadCount', { label, count }) : label}
        onPress={() => navigation.navigate('Inbox')}
      />
      <CountBadge count={count} className="-right-1 -top-1" />
    </View>
  );
}
