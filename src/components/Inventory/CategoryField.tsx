import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import CategorySheet from './CategorySheet';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useCategories } from '../../hooks/Inventory/useCategories';
import type { ItemForm } from '../../hooks/Inventory/useInventoryForms';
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
      {formSheet.isOpen && <CategorySheet onSaved={field.onChange} onClose={formSheet.close} />}
    </>
  );
}
