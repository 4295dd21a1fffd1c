import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../Icon';
import { Input } from './Input';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="muted-foreground" />}
      trailing={
        value ? (
          <IconButton
            icon={X}
            variant="subtle"
            label={t('actions.clearSearch')}
            onPress={() => onChange('')}
          />
        ) : null
      }
    />
  );
}
