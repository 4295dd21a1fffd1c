import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../Icon';
import { useTheme } from '../theme/ThemeProvider';
import { Input } from './Input';

interface SearchFieldProps {
  placeholder: string;
  initialValue: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

/** Paints each keystroke at once. The results follow in a render that the next keystroke can interrupt. */
export function SearchField({ placeholder, initialValue, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const [text, setText] = useState(initialValue);

  function changeText(newText: string): void {
    setText(newText);
    startTransition(() => onChange(newText));
  }

  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      placeholder={isLargeText ? t('actions.search') : placeholder}
      value={text}
      onChangeText={changeText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="muted-foreground" />}
      trailing={
        text ? (
          <IconButton
            icon={X}
            variant="subtle"
            label={t('actions.clearSearch')}
            onPress={() => changeText('')}
          />
        ) : null
      }
    />
  );
}
