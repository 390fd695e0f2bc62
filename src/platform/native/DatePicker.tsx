import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DatePickerProps } from '../datePicker';

// The picker runs in UTC, so neither the phone's zone nor a historical offset can shift the date.
const toUtcDate = (calendarDate: string): Date => new Date(`${calendarDate}T12:00:00Z`);
const toCalendarDate = (date: Date): string => date.toISOString().slice(0, 10);

export function DatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePickerModal
      isVisible={props.isVisible}
      mode="date"
      display="spinner"
      timeZoneName="UTC"
      locale={props.language}
      accessibilityLabel={props.title}
      date={toUtcDate(props.value)}
      minimumDate={new Date(`${props.minimumDate}T00:00:00Z`)}
      maximumDate={new Date(`${props.maximumDate}T23:59:59Z`)}
      confirmTextIOS={props.confirmLabel}
      cancelTextIOS={props.cancelLabel}
      positiveButton={{ label: props.confirmLabel }}
      negativeButton={{ label: props.cancelLabel }}
      onConfirm={date => props.onConfirm(toCalendarDate(date))}
      onCancel={props.onCancel}
    />
  );
}
