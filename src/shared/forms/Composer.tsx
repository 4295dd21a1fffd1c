import Eye from 'lucide-react-native/icons/eye';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { type FieldValues, type Path, useController } from 'react-hook-form';
import { View } from 'react-native';
import { Icon, IconButton, Input, Notice, Text, useTheme } from '../ui';
import type { AppForm } from './useAppForm';

interface ComposerProps<Values extends FieldValues> {
  form: AppForm<Values>;
  name: Path<Values>;
  label: string;
  placeholder: string;
  sendLabel: string;
  /** Says who can read what is sent. */
  audienceHint: string;
  attachButton?: ReactNode;
  /** Shown above the text field. With attachments, the text may be blank. */
  attachments?: ReactNode;
}

/** A growing text field with a send button, for a screen's footer. */
export function Composer<Values extends FieldValues>({
  form,
  name,
  label,
  placeholder,
  sendLabel,
  audienceHint,
  attachButton,
  attachments,
}: ComposerProps<Values>): ReactNode {
  const { field, fieldState, formState } = useController({ control: form.control, name });
  const text: string = field.value;
  const emptyHeightClass = useTheme().isLargeText ? 'min-h-11' : 'h-11';
  const errorMessage = fieldState.error?.message ?? formState.errors.root?.message;
  return (
    <View className="gap-2">
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      {attachments}
      <View className="flex-row items-end gap-2">
        {attachButton}
        <View className="flex-1">
          <Input
            aria-label={label}
            placeholder={placeholder}
            value={text}
            onChangeText={field.onChange}
            hasError={fieldState.invalid}
            multiline
            className={text ? 'max-h-32 min-h-11' : emptyHeightClass}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          variant="primary"
          label={sendLabel}
          isDisabled={form.isFieldLoading || (!text.trim() && !attachments)}
          onPress={form.submit}
        />
      </View>
      <View className="flex-row items-center gap-1.5">
        <Icon icon={Eye} color="muted-foreground" size={14} />
        <Text variant="caption" maxFontSizeMultiplier={1.4} className="flex-1">
          {audienceHint}
        </Text>
      </View>
    </View>
  );
}
