/** All dates are calendar dates in the form YYYY-MM-DD. */
export interface DatePickerProps {
  isVisible: boolean;
  title: string;
  value: string;
  minimumDate: string;
  maximumDate: string;
  language: 'ko' | 'en';
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}
