import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { type FieldError, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Input } from '../ui';
import { FieldErrorText } from './FieldErrorText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { MoveButtons } from './MoveButtons';
import { type TextRow, useTextRows } from './useTextRows';

interface TextListFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  addLabel: string;
  placeholder: string;
}

/**
 * The value is a list of non-blank strings. Each item is an input labelled "<label> <number>" that writes
 * to the value on every keystroke, so there is no uncommitted text to lose.
 */
export function TextListField<Values extends FieldValues>({
  form,
  name,
  addLabel,
  placeholder,
  ...labelProps
}: TextListFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const { rows, canInsertRow, getValueIndex, insertRow, setRowText, moveRow, removeRow } = useTextRows(
    field.value,
    field.onChange,
  );
  const [expandedRowId, setExpandedRowId] = useState<string | null>(null);
  const itemErrors: (FieldError | undefined)[] = Array.isArray(fieldState.error) ? fieldState.error : [];

  function renderActions(row: TextRow, index: number, itemName: string): ReactNode {
    if (row.id !== expandedRowId) {
      return (
        <IconButton
          icon={EllipsisVertical}
          variant="subtle"
          label={`${t('actions.more')}, ${itemName}`}
          onPress={() => setExpandedRowId(row.id)}
        />
      );
    }
    return (
      <>
        <MoveButtons
          name={itemName}
          index={index}
          itemCount={rows.length}
          onMove={toIndex => moveRow(index, toIndex)}
        />
        <IconButton
          icon={Trash}
          label={t('actions.remove', { name: itemName })}
          onPress={() => removeRow(row)}
        />
      </>
    );
  }

  function renderRow(row: TextRow, index: number): ReactNode {
    const rowLabel = `${labelProps.label} ${index + 1}`;
    const error = itemErrors[getValueIndex(row)]?.message;
    return (
      <View key={row.id} className="gap-1.5">
        <Input
          aria-label={rowLabel}
          value={row.text}
          placeholder={placeholder}
          autoFocus={row.shouldFocus}
          hasError={Boolean(error)}
          multiline
          scrollEnabled={false}
          className="min-h-11"
          enterKeyHint="next"
          submitBehavior={row.text ? 'submit' : 'blurAndSubmit'}
          onChangeText={text => setRowText(row, text.replace(/[\r\n]+/g, ' '))}
          onFocus={() => setExpandedRowId(null)}
          onSubmitEditing={() => row.text && canInsertRow && insertRow(index + 1)}
          trailing={renderActions(row, index, row.text.trim() || rowLabel)}
        />
        <FieldErrorText message={error} />
      </View>
    );
  }

  return (
    <FieldFrame {...labelProps} error={fieldState.error?.message}>
      <View className="gap-2">{rows.map(renderRow)}</View>
      {canInsertRow && (
        <Button
          label={addLabel}
          icon={Plus}
          variant="link"
          className="self-start"
          onPress={() => insertRow(rows.length)}
        />
      )}
    </FieldFrame>
  );
}
