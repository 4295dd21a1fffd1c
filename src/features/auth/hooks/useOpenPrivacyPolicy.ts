import { useServices } from '../../../shared/ports';
import { useOpenUrl } from '../../../shared/ui';

export function useOpenPrivacyPolicy(): () => void {
  const { apiUrl } = useServices();
  const openUrl = useOpenUrl();
  return () => openUrl(`${apiUrl}/privacy`);
}
