import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

import { colors } from '../../src/config/theme';
import type { DateTimePickerProps } from '../../src/services/NativeDateTimePicker';

const INPUT_STYLE = {
  padding: 12,
  border: 0,
  borderRadius: 8,
  background: colors.background,
  colorScheme: 'dark',
  fontSize: 17,
};

export default function BrowserDateTimePicker({
  mode,
  value,
  onChange,
}: DateTimePickerProps): ReactNode {
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  function handleChange(text: string): void {
    if (text) {
      onChange(parseISO(mode === 'date' ? `${text}T${parts.time}` : `${parts.date}T${text}`));
    }
  }

  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={parts[mode]}
      style={INPUT_STYLE}
      onChange={(event) => handleChange(event.target.value)}
    />
  );
}
