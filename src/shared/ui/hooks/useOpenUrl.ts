import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../overlays/Toast';

/** Opens a URL in another app, and shows a toast if the phone has none for it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return url => void Linking.openURL(url).catch(() => showToast(t('contact.noApp'), 'error'));
}
