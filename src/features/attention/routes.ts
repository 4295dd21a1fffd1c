import { t } from 'i18next';
import type { ScreenMap } from '../../shared/navigation';
import { withCompleteReplica } from '../../shared/ui';
import type { AttentionKind } from './domain/attentionKinds';
import { AttentionScreen } from './screens/AttentionScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** Without `kind`, it lists every kind of the member's role. */
      NeedsAttention: { isOwnOnly: boolean; kind?: AttentionKind };
    }
  }
}

export const attentionScreens: ScreenMap = {
  NeedsAttention: withCompleteReplica(AttentionScreen, () => t('attention:title')),
};
