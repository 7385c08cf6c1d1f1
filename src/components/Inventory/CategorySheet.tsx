import type { ReactNode } from 'react';

import type { InventoryCategoryResponse } from '../../api/generated';
import { createCategorySubmission } from '../../hooks/Inventory/useCategories';
import PromptSheet from '../Common/PromptSheet';

interface CategorySheetProps {
  /** Without it the sheet creates a category. */
  category?: InventoryCategoryResponse;
  onSaved?: (categoryId: string) => void;
  onClose: () => void;
}

export default function CategorySheet({
  category,
  onSaved,
  onClose,
}: CategorySheetProps): ReactNode {
  return (
    <PromptSheet
      title={category ? 'Rename category' : 'New category'}
      label="Category name"
      initialText={category?.name}
      submission={createCategorySubmission(category, onSaved)}
      submitLabel="Save category"
      onClose={onClose}
    />
  );
}
