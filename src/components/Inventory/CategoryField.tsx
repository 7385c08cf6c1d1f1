import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import CategoryForm from './CategoryForm';
import type { InventoryCategoryResponse } from '../../api/generated';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useCategories } from '../../hooks/Inventory/useCategories';
import type { ItemForm } from '../../hooks/Inventory/useInventoryForms';
import BottomSheet from '../Common/BottomSheet';
import ListRow from '../Common/ListRow';
import OptionSheet from '../Common/OptionSheet';
import PickerField from '../Common/PickerField';

interface CategoryFieldProps {
  form: ItemForm;
}

export default function CategoryField({ form }: CategoryFieldProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'categoryId' });
  const categories = useCategories().data ?? [];
  const listSheet = useDisclosure();
  const formSheet = useDisclosure();

  function handleCreate(): void {
    listSheet.close();
    formSheet.open();
  }

  function handleSaved({ id }: InventoryCategoryResponse): void {
    formSheet.close();
    field.onChange(id);
  }

  return (
    <>
      <PickerField
        label="Category"
        valueLabel={categories.find(({ id }) => id === field.value)?.name}
        error={fieldState.error?.message}
        onPress={categories.length > 0 ? listSheet.open : formSheet.open}
      />
      <OptionSheet
        isOpen={listSheet.isOpen}
        onClose={listSheet.close}
        title="Category"
        options={categories.map(({ id, name }) => ({ value: id, label: name }))}
        value={field.value}
        onChange={field.onChange}
      >
        <ListRow title="New category" icon="plus" color="accentText" onPress={handleCreate} />
      </OptionSheet>
      <BottomSheet isOpen={formSheet.isOpen} onClose={formSheet.close} title="New category">
        <CategoryForm onSaved={handleSaved} />
      </BottomSheet>
    </>
  );
}
