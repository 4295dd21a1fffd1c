import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Card } from '../display/Card';
import { CountBadge } from '../display/CountBadge';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { Action } from './ActionTiles';

/** Below this window width, in points at normal text size, a nine-letter label needs a wider column. */
const MIN_FOUR_COLUMN_WIDTH = 320;

export interface Shortcut extends Action {
  /** The number of unread items. */
  badgeCount?: number;
}

/** The sections of a record, four to a row in one card. For a single row, use `ActionTiles`. */
export function ShortcutGrid({ shortcuts }: { shortcuts: Shortcut[] }): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const widthClass = width / fontScale < MIN_FOUR_COLUMN_WIDTH ? 'w-1/2' : 'w-1/4';
  return (
    <Card isFlush className="flex-row flex-wrap py-1.5">
      {shortcuts.map(({ label, icon, badgeCount = 0, onPress }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={badgeCount > 0 ? t('labelWithUnreadCount', { label, count: badgeCount }) : label}
          onPress={() => onPress()}
          className={clsx('items-center gap-1.5 rounded-xl py-2.5 active:bg-muted', widthClass)}
        >
          <View>
            <Icon icon={icon} color="link" size={22} />
            <CountBadge count={badgeCount} className="-top-1.5 left-3.5" />
          </View>
          <Text variant="captionStrong" className="text-center">
            {label}
          </Text>
        </Pressable>
      ))}
    </Card>
  );
}
