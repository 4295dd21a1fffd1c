import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecord } from '../../../shared/sync';
import { Text } from '../../../shared/ui';

/** Hidden from screen readers, because each message's label names its author. */
export function AuthorLabel({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation(['messages', 'common']);
  const staffView = useRecord('member', memberId);
  const customerView = useRecord('portalMember', memberId);
  const author = staffView ?? customerView;
  return (
    <View aria-hidden className="flex-row gap-1.5 px-1 pb-1">
      <Text variant="captionStrong" numberOfLines={1} className="shrink">
        {author?.name ?? t('common:states.previousOwner')}
      </Text>
      {author && <Text variant="caption">{t(`roles.${author.role}`)}</Text>}
    </View>
  );
}
