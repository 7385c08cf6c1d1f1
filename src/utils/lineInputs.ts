import { z } from 'zod';

import {
  amountSchema,
  formatDecimalInput,
  lineQuantitySchema,
  taxPercentageSchema,
} from './decimalInput';
import { calculateTotals, type PricedLine, type Totals } from './money';
import type { InventoryItemResponse, LineResponse } from '../api/generated';

/** A line as it is typed. */
export interface LineInput extends PricedLine {
  itemId: string | null;
  description: string;
}

export const linePricingSchema = z.object({
  quantity: lineQuantitySchema,
  unitPrice: amountSchema,
  taxPct: taxPercentageSchema,
});

export function createBlankLine(taxPct = ''): LineInput {
  return { itemId: null, description: '', quantity: '1', unitPrice: '', taxPct };
}

export function isBlankLine({ description, unitPrice }: LineInput): boolean {
  return description === '' && unitPrice === '';
}

export function createItemLine({
  id,
  name,
  salePrice,
  taxPct,
}: Pick<InventoryItemResponse, 'id' | 'name' | 'salePrice' | 'taxPct'>): LineInput {
  return {
    itemId: id,
    description: name,
    quantity: '1',
    unitPrice: salePrice ? formatDecimalInput(salePrice, 2) : '',
    taxPct: taxPct ? formatDecimalInput(taxPct) : '',
  };
}

/** Returns the inputs with which the line editor starts. */
export function createLineInputs(lines: readonly LineResponse[] | undefined): LineInput[] {
  return (
    lines?.map(({ itemId, description, quantity, unitPrice, taxPct }) => ({
      itemId,
      description,
      quantity: formatDecimalInput(quantity),
      unitPrice: formatDecimalInput(unitPrice, 2),
      taxPct: formatDecimalInput(taxPct),
    })) ?? [createBlankLine()]
  );
}

/** Returns undefined while a number is missing or invalid. */
export function parseLinePricing(line: LineInput | undefined): PricedLine | undefined {
  return linePricingSchema.safeParse(line).data;
}

/** An incomplete line counts as zero. */
export function calculateInputTotals(lines: readonly LineInput[]): Totals {
  return calculateTotals(lines.flatMap((line) => parseLinePricing(line) ?? []));
}
