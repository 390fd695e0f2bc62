import { useState, type ReactElement } from 'react';
import { Button, Sheet, TextField } from '../../src/components';
import type { DatePickerProps } from '../../src/platform/datePicker';

function isCalendarDate(text: string): boolean {
  const date = new Date(`${text}T00:00:00Z`);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(`${text}T`);
}

/** A text field in place of the system's date wheel. */
export function FakeDatePicker(props: DatePickerProps): ReactElement {
  const [text, setText] = useState(props.value);
  const isSelectable =
    isCalendarDate(text) && text >= props.minimumDate && text <= props.maximumDate;

  return (
    <Sheet
      visible={props.isVisible}
      title={props.title}
      onClose={props.onCancel}
      footer={
        <Button
          label={props.confirmLabel}
          disabled={!isSelectable}
          onPress={() => props.onConfirm(text)}
        />
      }
    >
      <TextField
        label="YYYY-MM-DD"
        hint={`${props.minimumDate} – ${props.maximumDate}`}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
