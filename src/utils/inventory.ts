import { z } from 'zod';

import { parseDecimal } from './decimalInput';
import type {
  InventoryCategoryTotals,
  InventoryItemResponse,
  MovementKind,
} from '../api/generated';
import { createInventoryItemBodyQuantityMax } from '../api/generated/requestSchemas';

export const MOVEMENT_LABELS: Record<MovementKind, string> = {
  opening: 'Opening stock',
  received: 'Received',
  removed: 'Removed',
  counted: 'Counted',
  delivered: 'Delivered',
};

export function formatQuantity(quantity: number, unit: string): string {
  return `${quantity.toLocaleString()} ${unit}`;
}

export function formatQuantityChange(change: number): string {
  if (change === 0) {
    return 'No change';
  }
  return `${change < 0 ? '−' : '+'}${Math.abs(change).toLocaleString()}`;
}

/** A form field that reads a typed quantity as a whole number from `minimum` up. */
export function createQuantitySchema(minimum: number): z.ZodType<number, string> {
  const message = `Enter a whole number, ${minimum} or more.`;
  return z
    .string()
    .transform((text) => Number(parseDecimal(text) ?? NaN))
    .pipe(
      z
        .number(message)
        .int(message)
        .min(minimum, message)
        .max(createInventoryItemBodyQuantityMax, 'This number is too large.'),
    );
}

export function sumCategoryCounts(
  categories: readonly InventoryCategoryTotals[],
  field: 'itemCount' | 'lowStockCount' | 'archivedCount',
): number {
  return categories.reduce((sum, category) => sum + category[field], 0);
}

/** Puts the name of each category before its items. */
export function groupItemsByCategory(
  items: readonly InventoryItemResponse[],
): (InventoryItemResponse | string)[] {
  return items.flatMap((item, index) =>
    items[index - 1]?.categoryId === item.categoryId ? [item] : [item.categoryName, item],
  );
}
