import Eye from 'lucide-react-native/icons/eye';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePermission } from '../../../shared/sync';
import { Icon, IconButton, Input, Notice, Text } from '../../../shared/ui';
import { useCommentForm } from '../hooks/useCommentForm';

interface CommentComposerProps {
  requestId: string;
  rejectionId: string | undefined;
  /** Called before the comment is queued. */
  onSend(): void;
}

export function CommentComposer({ requestId, rejectionId, onSend }: CommentComposerProps): ReactNode {
  const { t } = useTranslation('maintenance');
  const isStaff = usePermission('actAsStaff');
  const form = useCommentForm(requestId, rejectionId, onSend);
  const { field, fieldState, formState } = useController({ control: form.control, name: 'text' });
  const errorMessage = fieldState.error?.message ?? formState.errors.root?.message;
  return (
    <View className="gap-2">
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <Input
            aria-label={t('fields.comment')}
            placeholder={t('composer.placeholder')}
            value={field.value}
            onChangeText={field.onChange}
            hasError={fieldState.invalid}
            multiline
            className={field.value ? 'max-h-32 min-h-11' : 'h-11'}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          variant="primary"
          label={t('composer.send')}
          isDisabled={!field.value.trim()}
          onPress={form.submit}
        />
      </View>
      <View className="flex-row items-center gap-1.5">
        <Icon icon={Eye} color="muted-foreground" size={14} />
        <Text variant="caption" className="flex-1">
          {t(isStaff ? 'composer.staffHint' : 'composer.customerHint')}
        </Text>
      </View>
    </View>
  );
}
