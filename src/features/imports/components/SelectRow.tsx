import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { Icon, ListRow, OptionSheet, type SelectOption, StatusPill } from '../../../shared/ui';

interface SelectRowProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onSelect(value: Value): void;
}

export function SelectRow<Value>({
  title,
  subtitle,
  options,
  value,
  onSelect,
}: SelectRowProps<Value>): ReactNode {
  const sheet = useDisclosure();
  const label = options.find(option => option.value === value)?.label ?? '';
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        summary={
          <View className="flex-row items-center gap-1">
            <StatusPill label={label} tone={value === null ? 'neutral' : 'info'} />
            <Icon icon={ChevronDown} color="muted-foreground" size={18} />
          </View>
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onSelect}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
