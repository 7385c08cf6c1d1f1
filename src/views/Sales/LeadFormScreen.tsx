import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { salesStyles } from './styles/salesStyles';
import Chip from '../../components/Common/Chip';
import FormScreen from '../../components/Common/FormScreen';
import FormTextField from '../../components/Common/FormTextField';
import ContactFields from '../../components/Sales/ContactFields';
import OwnerField from '../../components/Sales/OwnerField';
import { getNextFieldProps } from '../../config/inputs';
import { useLeadForm } from '../../hooks/Sales/useLeads';
import type { ScreenProps } from '../../types/routes';

const COMMON_SOURCES = ['Website', 'Referral', 'Event', 'Cold call'];

export default function LeadFormScreen({ route }: ScreenProps<'LeadForm'>): ReactNode {
  const isNew = !route.params?.lead;
  const form = useLeadForm(route.params);
  const source = useWatch({ control: form.control, name: 'source' });
  return (
    <FormProvider {...form}>
      <FormScreen title={isNew ? 'New lead' : 'Edit lead'} form={form} submitLabel="Save lead">
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoFocus={isNew}
          {...getNextFieldProps(() => form.setFocus('company'))}
        />
        <FormTextField
          control={form.control}
          name="company"
          label="Company"
          detail="Optional"
          autoCapitalize="words"
          {...getNextFieldProps(() => form.setFocus('email'))}
        />
        <ContactFields onSubmitPhone={() => form.setFocus('source')} />
        <View>
          <FormTextField
            control={form.control}
            name="source"
            label="Source"
            placeholder="How they found you"
            returnKeyType="done"
          />
          <View style={salesStyles.suggestions}>
            {COMMON_SOURCES.map((label) => (
              <Chip
                key={label}
                label={label}
                isSelected={label === source}
                onPress={() =>
                  form.setValue('source', label, { shouldDirty: true, shouldValidate: true })
                }
              />
            ))}
          </View>
        </View>
        <OwnerField />
        <FormTextField
          control={form.control}
          name="notes"
          label="Notes"
          detail="Optional"
          multiline
        />
      </FormScreen>
    </FormProvider>
  );
}
