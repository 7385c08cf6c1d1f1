import type { ReactNode } from 'react';

import type { ColorName } from '../../config/theme';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useHasPermission, useWorkspaceToday } from '../../hooks/Common/useSession';
import type { IconName } from '../../types/icons';
import { formatIsoDate, formatWeekdayDate, parseDate } from '../../utils/dates';
import DateTimeSheet from '../Common/DateTimeSheet';
import Icon from '../Common/Icon';
import PropertyRow from '../Common/PropertyRow';

interface DealDateRowProps {
  label: string;
  icon: IconName;
  date: string | null;
  color?: ColorName;
  onChange: (date: string) => void;
}

export default function DealDateRow({
  label,
  icon,
  date,
  color,
  onChange,
}: DealDateRowProps): ReactNode {
  const canWrite = useHasPermission('write_sales');
  const today = useWorkspaceToday();
  const picker = useDisclosure();
  return (
    <>
      <PropertyRow
        label={label}
        value={date ? formatWeekdayDate(date) : 'No date'}
        valueColor={date ? color : 'textMuted'}
        leading={<Icon name={icon} size={20} color={color} />}
        onPress={canWrite ? picker.open : undefined}
      />
      {picker.isOpen && (
        <DateTimeSheet
          title={label}
          mode="date"
          initialValue={parseDate(date ?? today)}
          onChange={(value) => onChange(formatIsoDate(value))}
          onClose={picker.close}
        />
      )}
    </>
  );
}
