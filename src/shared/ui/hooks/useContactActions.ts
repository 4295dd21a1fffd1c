import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Action } from '../buttons/ActionTiles';
import { useOpenUrl } from './useOpenUrl';

const MAPS_URL_PREFIX = Platform.OS === 'ios' ? 'maps:?q=' : 'geo:0,0?q=';

interface Contact {
  phone?: string | null;
  email?: string | null;
  address?: string | null;
}

/** Call, text, e-mail and map actions, for whichever details are present. */
export function useContactActions({ phone, email, address }: Contact): Action[] {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  const actions: Action[] = [];
  if (phone) {
    actions.push(
      { label: t('contact.call'), icon: Phone, onPress: () => openUrl(`tel:${phone}`) },
      { label: t('contact.text'), icon: MessageSquare, onPress: () => openUrl(`sms:${phone}`) },
    );
  }
  if (email) {
    const recipient = email.split('@').map(encodeURIComponent).join('@');
    actions.push({ label: t('contact.email'), icon: Mail, onPress: () => openUrl(`mailto:${recipient}`) });
  }
  if (address) {
    const url = MAPS_URL_PREFIX + encodeURIComponent(address);
    actions.push({ label: t('contact.map'), icon: MapPin, onPress: () => openUrl(url) });
  }
  return actions;
}
