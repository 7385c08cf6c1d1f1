import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { z } from 'zod';

import { ApiError } from '../../api/errors';
import {
  createInventoryItem,
  createStockCount,
  createStockMovement,
  type InventoryItemResponse,
  updateInventoryItem,
} from '../../api/generated';
import { createInventoryItemBody, createStockCountBody } from '../../api/generated/requestSchemas';
import { showToast } from '../../services/feedback';
import type { InventoryRoutes } from '../../types/routes/inventory';
import { pickChangedFields } from '../../utils/changedFields';
import { amountSchema, formatDecimalInput, taxPercentageSchema } from '../../utils/decimalInput';
import { createQuantitySchema, formatQuantity } from '../../utils/inventory';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { useAppNavigation } from '../Common/useAppNavigation';
import { useShowError } from '../Common/useShowError';

const emptyAsNull = z.string().transform((text) => text.trim() || null);
const itemSchema = createInventoryItemBody.extend({
  categoryId: z.string().min(1, 'Choose a category.'),
  quantity: createQuantitySchema(0),
  reorderLevel: createQuantitySchema(0),
  salePrice: emptyAsNull.pipe(amountSchema.nullable()),
  taxPct: emptyAsNull.pipe(taxPercentageSchema.nullable()),
});
const countSchema = createStockCountBody
  .pick({ note: true })
  .extend({ quantity: createQuantitySchema(0) });
const movementSchema = countSchema.extend({ quantity: createQuantitySchema(1) });

export type ItemForm = SchemaForm<typeof itemSchema>;

export function useItemForm(item: InventoryItemResponse | undefined): ItemForm {
  const navigation = useAppNavigation();
  return useApiForm({
    schema: itemSchema,
    defaultValues: {
      name: item?.name ?? '',
      sku: item?.sku ?? '',
      categoryId: item?.categoryId ?? '',
      unit: item?.unit ?? 'pcs',
      quantity: '0',
      reorderLevel: String(item?.reorderLevel ?? 0),
      salePrice: item?.salePrice ? formatDecimalInput(item.salePrice, 2) : '',
      taxPct: item?.taxPct ? formatDecimalInput(item.taxPct) : '',
    },
    mutationFn: ({ quantity, ...values }) =>
      item
        ? updateInventoryItem(item.id, pickChangedFields(values, item))
        : createInventoryItem({ ...values, quantity }),
    changes: ['inventory.changed'],
    successMessage: item ? 'Item saved' : 'Item added',
    onSaved: () => navigation.goBack(),
  });
}

export function useStockMovementForm({
  item,
  action,
}: InventoryRoutes['StockMovementForm']): SchemaForm<typeof countSchema> {
  const navigation = useAppNavigation();
  const showError = useShowError();
  // One id for every attempt, so that a retry after a lost response is not booked twice.
  const [clientId] = useState(randomUUID);
  const form: SchemaForm<typeof countSchema> = useApiForm({
    schema: action === 'count' ? countSchema : movementSchema,
    defaultValues: { quantity: '', note: '' },
    mutationFn: ({ quantity, note }) =>
      action === 'count'
        ? createStockCount(item.id, { clientId, quantity, note })
        : createStockMovement(item.id, {
            clientId,
            quantityChange: action === 'receive' ? quantity : -quantity,
            note,
          }),
    changes: ['inventory.changed'],
    onSuccess: ({ quantityAfter }) =>
      showToast('success', `${formatQuantity(quantityAfter, item.unit)} on hand`),
    onSaved: () => navigation.goBack(),
    onError(error) {
      const message = error instanceof ApiError ? error.fieldErrors.quantityChange : undefined;
      if (message) {
        form.setError('quantity', { message }, { shouldFocus: true });
      } else {
        showError(error);
      }
    },
  });
  return form;
}
