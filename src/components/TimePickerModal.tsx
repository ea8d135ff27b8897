import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getLanguage, LOCALES } from '@app/i18n';
import { useTheme } from '@app/theme';
import { Button, Sheet } from '@components/ui';
import { usePlatform } from '@platform/PlatformContext';
import type { DateTimePickerProps } from '@platform/types';

interface TimePickerModalProps extends Pick<
  DateTimePickerProps,
  'mode' | 'minimumDate' | 'maximumDate' | 'onDismiss'
> {
  visible: boolean;
  title: string;
  initialValue: Date;
  onConfirm: (value: Date) => void;
}

/** Android's system dialogs, or the iOS wheels in a sheet. */
export function TimePickerModal({
  visible,
  title,
  initialValue,
  onConfirm,
  ...boundProps
}: TimePickerModalProps) {
  const { t } = useTranslation();
  const { dateTimePicker } = usePlatform();
  const { isDark } = useTheme();
  const [selection, setSelection] = useState({ initialValue, value: initialValue });
  const value = selection.initialValue === initialValue ? selection.value : initialValue;

  const pickerProps = {
    ...boundProps,
    value,
    locale: LOCALES[getLanguage()],
    colorScheme: isDark ? 'dark' : 'light',
  } as const;

  if (dateTimePicker.presentation === 'dialog') {
    return visible && <dateTimePicker.Picker {...pickerProps} onChange={onConfirm} />;
  }
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={boundProps.onDismiss}
      footer={<Button label={t('actions.done')} onPress={() => onConfirm(value)} />}
    >
      <dateTimePicker.Picker
        {...pickerProps}
        onChange={newValue => setSelection({ initialValue, value: newValue })}
      />
    </Sheet>
  );
}
