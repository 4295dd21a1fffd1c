import type { ReactNode } from 'react';
import type { Action } from '../buttons/ActionTiles';
import { Icon } from '../Icon';
import { ListRow } from '../lists/ListRow';
import { BottomSheet } from './BottomSheet';

export interface MenuAction extends Action {
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: MenuAction[];
  onClose(): void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <BottomSheet title={title} onClose={onClose} isFlush>
      {actions.map(({ label, icon, onPress, isDestructive }) => (
        <ListRow
          key={label}
          title={label}
          titleColor={isDestructive ? 'error' : 'foreground'}
          leading={<Icon icon={icon} color={isDestructive ? 'error' : 'muted-foreground'} size={22} />}
          trailing={null}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </BottomSheet>
  );
}
