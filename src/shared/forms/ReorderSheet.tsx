import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { moveItem } from '../domain/ordering';
import { ListGroup, Text } from '../ui';
import { FormSheet } from './FormSheet';
import { MoveButtons } from './MoveButtons';
import { useAppForm } from './useAppForm';

const ORDER_SCHEMA = z.object({ items: z.array(z.object({ id: z.string(), name: z.string() })) });

interface ReorderSheetProps {
  title: string;
  items: readonly { id: string; name: string }[];
  /** Not called if the order is unchanged. */
  onSave(orderedIds: string[]): Promise<void>;
  onClose(): void;
}

/** Reorders records with buttons, and saves all the moves as one change. */
export function ReorderSheet({ title, items, onSave, onClose }: ReorderSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: ORDER_SCHEMA,
    defaultValues: { items: items.map(({ id, name }) => ({ id, name })) },
    async onSubmit(values) {
      const orderedIds = values.items.map(item => item.id);
      if (orderedIds.some((id, index) => id !== items[index]?.id)) {
        await onSave(orderedIds);
      }
      onClose();
    },
  });
  const { field } = useController({ control: form.control, name: 'items' });

  return (
    <FormSheet title={title} form={form} submitLabel={t('actions.save')} onClose={onClose}>
      <ListGroup>
        {field.value.map(({ id, name }, index) => (
          <View key={id} className="flex-row items-center gap-2 py-1 pl-4 pr-1">
            <Text variant="secondary" isAmount className="min-w-5">
              {index + 1}
            </Text>
            <Text variant="bodyStrong" numberOfLines={2} className="flex-1">
              {name}
            </Text>
            <MoveButtons
              name={name}
              index={index}
              itemCount={field.value.length}
              onMove={toIndex => field.onChange(moveItem(field.value, index, toIndex))}
            />
          </View>
        ))}
      </ListGroup>
    </FormSheet>
  );
}
