import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { InventoryCategoryResponse } from '../../api/generated';
import { layout } from '../../config/theme';
import { useCategoryForm } from '../../hooks/Inventory/useCategories';
import Button from '../Common/Button';
import FormTextField from '../Common/FormTextField';

interface CategoryFormProps {
  category?: InventoryCategoryResponse;
  onSaved: (category: InventoryCategoryResponse) => void;
}

/** The content of a sheet that creates or renames a category. */
export default function CategoryForm({ category, onSaved }: CategoryFormProps): ReactNode {
  const form = useCategoryForm(category, onSaved);
  return (
    <View style={layout.screenContent}>
      <FormTextField
        control={form.control}
        name="name"
        label="Category name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      <Button label="Save category" isLoading={form.isSubmitting} onPress={form.submitForm} />
    </View>
  );
}
