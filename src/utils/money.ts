import Big from 'big.js';
import { getLocales } from 'expo-localization';

/** Amounts, quantities and rates are decimal strings, as in the API. */
export interface PricedLine {
  quantity: string;
  unitPrice: string;
  taxPct: string;
}

export interface Totals {
  subtotal: string;
  tax: string;
  total: string;
}

const formatters = new Map<string, Intl.NumberFormat>();

export function calculateLineTotal({ quantity, unitPrice, taxPct }: PricedLine): string {
  return Big(quantity)
    .times(unitPrice)
    .times(Big(taxPct).div(100).plus(1))
    .toFixed(2, Big.roundHalfUp);
}

/** Tax is the total minus the subtotal, so a document always adds up. */
export function calculateTotals(lines: readonly PricedLine[]): Totals {
  const subtotal = sumAmounts(lines.map((line) => calculateLineTotal({ ...line, taxPct: '0' })));
  const total = sumAmounts(lines.map(calculateLineTotal));
  return { subtotal, tax: subtractAmount(total, subtotal), total };
}

export function sumAmounts(amounts: readonly string[]): string {
  return amounts.reduce((sum, amount) => sum.plus(amount), Big(0)).toFixed(2);
}

/** Returns `amount` with two decimals, as the API does. */
export function normalizeAmount(amount: string): string {
  return Big(amount).toFixed(2);
}

export function subtractAmount(minuend: string, subtrahend: string): string {
  return Big(minuend).minus(subtrahend).toFixed(2);
}

export function isPositiveAmount(amount: string): boolean {
  return Big(amount).gt(0);
}

/** Returns `part` ÷ `whole` for a bar or chart, and 0 if `whole` is 0. */
export function calculateFraction(part: string, whole: string): number {
  return isPositiveAmount(whole) ? Big(part).div(whole).toNumber() : 0;
}

/** Returns "$1,234.50". Every currency has two decimals. */
export function formatMoney(amount: string, currency: string): string {
  return getCurrencyFormatter(currency, 2).format(Number(amount));
}

/** Returns "$1,235", for figures and charts. */
export function formatRoundedMoney(amount: string, currency: string): string {
  return getCurrencyFormatter(currency, 0).format(Big(amount).round().toNumber());
}

/** Returns a quantity or a rate without trailing zeros. */
export function formatDecimal(value: string): string {
  return getFormatter({ maximumFractionDigits: 3 }).format(Number(value));
}

export function getCurrencySymbol(currency: string): string {
  return formatRoundedMoney('0', currency).replace(formatDecimal('0'), '').trim();
}

function getCurrencyFormatter(currency: string, decimalCount: number): Intl.NumberFormat {
  return getFormatter({
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

// Constructing a formatter takes about a millisecond in Hermes, which a list would pay per row.
function getFormatter(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = JSON.stringify(options);
  const formatter =
    formatters.get(key) ?? new Intl.NumberFormat(getLocales()[0].languageTag, options);
  formatters.set(key, formatter);
  return formatter;
}
