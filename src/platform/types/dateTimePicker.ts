import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'datetime' | 'time';
  value: Date;
  /** Android applies the bounds to the date only, so the caller must validate the result. */
  minimumDate?: Date;
  maximumDate?: Date;
  locale: string;
  colorScheme: 'light' | 'dark';
  onChange: (value: Date) => void;
  /** Called in the `dialog` presentation when the user cancels. */
  onDismiss: () => void;
}

export interface DateTimePickerService {
  /**
   * `inline`: `Picker` draws a control and calls `onChange` on every adjustment.
   * `dialog`: mounting `Picker` opens system dialogs, which end in one `onChange` or `onDismiss`.
   */
  presentation: 'inline' | 'dialog';
  Picker: ComponentType<DateTimePickerProps>;
}
