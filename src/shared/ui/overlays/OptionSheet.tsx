import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { createSearchMatcher, normalizeForSearch } from '../../domain/text';
import { Icon } from '../Icon';
import { SearchField } from '../inputs/SearchField';
import { Text } from '../Text';
import { BottomSheet } from './BottomSheet';

const MIN_SEARCHABLE_OPTION_COUNT = 10;
const MAX_RENDERED_OPTION_COUNT = 60;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionListProps<Value> {
  options: readonly SelectOption<Value>[];
  value?: Value;
  onSelect(value: Value): void;
}

function OptionList<Value>({ options, value, onSelect }: OptionListProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const matchingOptions = options.filter(({ label, description = '' }) =>
    matchesQuery(normalizeForSearch(`${label} ${description}`)),
  );
  return (
    <View role="radiogroup">
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <View className="px-4 pb-2">
          <SearchField placeholder={t('actions.search')} initialValue={query} onChange={setQuery} />
        </View>
      )}
      {matchingOptions.slice(0, MAX_RENDERED_OPTION_COUNT).map(option => (
        <Pressable
          key={String(option.value)}
          role="radio"
          aria-label={option.label}
          accessibilityHint={option.description}
          aria-checked={option.value === value}
          onPress={() => onSelect(option.value)}
          className="min-h-[52px] flex-row items-center gap-3 rounded-xl px-4 py-2.5 active:bg-muted"
        >
          <View className="flex-1">
            <Text variant={option.value === value ? 'bodyStrong' : 'body'}>{option.label}</Text>
            {option.description ? <Text variant="secondary">{option.description}</Text> : null}
          </View>
          {option.value === value && <Icon icon={Check} color="link" />}
        </Pressable>
      ))}
      {matchingOptions.length === 0 && (
        <Text variant="secondary" className="p-4 text-center">
          {t('states.noMatches')}
        </Text>
      )}
      {matchingOptions.length > MAX_RENDERED_OPTION_COUNT && (
        <Text variant="secondary" className="p-4 text-center">
          {t('states.searchForMore')}
        </Text>
      )}
    </View>
  );
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  footer?: ReactNode;
  onClose(): void;
}

/** Picks one option, and closes. A long list gets a search field. */
export function OptionSheet<Value>({
  title,
  footer,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  function selectAndClose(selectedValue: Value): void {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <BottomSheet title={title} footer={footer} onClose={onClose} isFlush>
      <OptionList options={options} value={value} onSelect={selectAndClose} />
    </BottomSheet>
  );
}
