import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Handshake from 'lucide-react-native/icons/handshake';
import HardHat from 'lucide-react-native/icons/hard-hat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { type AppForm, FieldFrame } from '../../../shared/forms';
import { Icon, IconTile, ListGroup, ListRow, useIsCompactWindow } from '../../../shared/ui';
import type { InviteFields } from '../domain/inviteSchema';
import { useRoleOptions } from '../hooks/useRoleOptions';

const ROLE_ICONS = { sales: Handshake, supervisor: HardHat, admin: ShieldCheck };

export function RoleField({ form }: { form: AppForm<InviteFields> }): ReactNode {
  const { t } = useTranslation('staff');
  const { field } = useController({ control: form.control, name: 'role' });
  const isCompact = useIsCompactWindow();
  const roleOptions = useRoleOptions();
  return (
    <FieldFrame label={t('form.role')}>
      <View role="radiogroup" aria-label={t('form.role')}>
        <ListGroup>
          {roleOptions.map(({ value, label, description }) => {
            const isSelected = value === field.value;
            return (
              <Pressable
                key={value}
                role="radio"
                aria-label={label}
                aria-checked={isSelected}
                accessibilityHint={description}
                onPress={() => field.onChange(value)}
                className="active:bg-muted"
              >
                <ListRow
                  title={label}
                  subtitle={description}
                  maxLineCount={0}
                  leading={
                    !isCompact && <IconTile icon={ROLE_ICONS[value]} tone={isSelected ? 'info' : 'neutral'} />
                  }
                  trailing={
                    <Icon
                      icon={isSelected ? CircleCheck : Circle}
                      color={isSelected ? 'link' : 'outline'}
                      size={24}
                    />
                  }
                />
              </Pressable>
            );
          })}
        </ListGroup>
      </View>
    </FieldFrame>
  );
}
