import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import AppText from '../../components/Common/AppText';
import DateTimeField from '../../components/Common/DateTimeField';
import FormScreen from '../../components/Common/FormScreen';
import FormTextField from '../../components/Common/FormTextField';
import { useCycleForm } from '../../hooks/Board/useCycles';
import { useWorkspaceToday } from '../../hooks/Common/useSession';
import type { ScreenProps } from '../../types/routes';
import { formatIsoDate } from '../../utils/dates';

const DATE_FIELDS = [
  { name: 'startDate', label: 'First day' },
  { name: 'endDate', label: 'Last day' },
] as const;

export default function CycleFormScreen({ route }: ScreenProps<'CycleForm'>): ReactNode {
  const { cycle } = route.params;
  const form = useCycleForm(route.params);
  const today = useWorkspaceToday();
  const hasEnded = cycle !== undefined && cycle.endDate < today;
  return (
    <FormScreen
      title={cycle ? 'Edit cycle' : 'New cycle'}
      form={form}
      submitLabel={cycle ? 'Save' : 'Create cycle'}
    >
      <FormTextField control={form.control} name="name" label="Name" returnKeyType="done" />
      {DATE_FIELDS.map(({ name, label }) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <DateTimeField
              label={label}
              mode="date"
              value={field.value}
              error={fieldState.error?.message}
              isDisabled={hasEnded}
              onChange={(date) => field.onChange(formatIsoDate(date))}
            />
          )}
        />
      ))}
      {hasEnded && (
        <AppText variant="label" color="textMuted">
          This cycle has ended, so its dates and its chart are fixed.
        </AppText>
      )}
    </FormScreen>
  );
}
