import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton, Input, type InputProps } from '../ui';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, InputProps {
  /** The field that the return key moves to. */
  nextName?: Path<Values>;
  /** A field whose error this one can resolve. It is validated again on each change. */
  dependentName?: Path<Values>;
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  isOptional,
  nextName,
  dependentName,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { deps: dependentName },
  });
  const returnKeyProps: InputProps = nextName
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName) }
    : {};
  return (
    <FieldFrame label={label} hint={hint} isOptional={isOptional} error={fieldState.error?.message}>
      <Input
        inputRef={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        {...returnKeyProps}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export function EmailField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PhoneField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return <TextField inputMode="tel" {...props} />;
}

export function PasswordField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="subtle"
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'actions.hidePassword' : 'actions.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
