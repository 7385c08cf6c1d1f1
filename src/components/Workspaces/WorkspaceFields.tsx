import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { useRegionOptions, type WorkspaceForm } from '../../hooks/Workspaces/useWorkspaceForms';
import FormTextField from '../Common/FormTextField';
import SelectField from '../Common/SelectField';

interface WorkspaceFieldsProps {
  form: WorkspaceForm;
  isCurrencyLocked?: boolean;
}

export default function WorkspaceFields({
  form,
  isCurrencyLocked,
}: WorkspaceFieldsProps): ReactNode {
  const { currencies = [], timeZones = [] } = useRegionOptions().data ?? {};
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Workspace name"
        placeholder="Your company or team"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="currency"
        render={({ field, fieldState }) => (
          <SelectField
            label="Currency"
            hint="It’s fixed once you send a quotation or issue an invoice."
            options={currencies.map(({ code, name }) => ({
              value: code,
              label: `${code} · ${name}`,
            }))}
            value={field.value}
            placeholder={field.value}
            error={fieldState.error?.message}
            isDisabled={isCurrencyLocked}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="timeZone"
        render={({ field, fieldState }) => (
          <SelectField
            label="Time zone"
            hint="Due dates, cycles and dashboards follow it."
            options={timeZones.map((name) => ({ value: name, label: name.replaceAll('_', ' ') }))}
            value={field.value}
            placeholder={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
