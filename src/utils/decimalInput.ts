import Big from 'big.js';
import { getLocales } from 'expo-localization';
import { z } from 'zod';

// Arabic-Indic, Persian, Devanagari and Bengali digits, each block starting at its zero.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];
const CURRENCY_AFFIX = /^([A-Z]{0,2}[$¢-¥₠-₿]|[A-Z]{3})|([$¢-¥₠-₿%]|[A-Z]{3})$/g;
// Groups of two occur in Indian numbers: 1,23,456.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '’])(\d{2,3}\1)*\d{3}$/;

/** Reads a typed or pasted number. Returns a decimal string, or null if it is no clear number. */
export function parseDecimal(
  text: string,
  decimalSeparator = getDecimalSeparator(),
): string | null {
  const number = normalizeCharacters(text).trim().replace(CURRENCY_AFFIX, '').trim();
  const groupSeparator = GROUPED_INTEGER.exec(number)?.[1];
  // The phone's locale decides whether "1,500" is a thousand and a half or one and a half.
  const isLocalDecimal =
    groupSeparator === decimalSeparator && number.split(groupSeparator).length === 2;
  if (/^\d+$/.test(number) || (groupSeparator && !isLocalDecimal)) {
    return Big(removeSeparators(number)).toFixed();
  }
  const [, integer = '', separator, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  const isIntegerValid = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  if (!separator || !isIntegerValid || integer.includes(separator) || number === separator) {
    return null;
  }
  return Big(`0${removeSeparators(integer)}.${fraction}0`).toFixed();
}

/** Returns the text with which an input starts: "1234,5" on a German phone. */
export function formatDecimalInput(value: string, decimalCount?: number): string {
  return Big(value).toFixed(decimalCount).replace('.', getDecimalSeparator());
}

interface DecimalRules {
  decimalCount: number;
  maximum: string;
  maximumMessage?: string;
  allowsZero?: boolean;
  /** The value of an empty input. Without it the input is required. */
  emptyValue?: string;
}

function createDecimalSchema(rules: DecimalRules): z.ZodType<string, string> {
  return z.string().transform((typedText, context) => {
    const text = typedText.trim() || (rules.emptyValue ?? '');
    const value = parseDecimal(text);
    const message =
      value === null ? getParseErrorMessage(text) : getRuleErrorMessage(Big(value), rules);
    if (value === null || message) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    return value;
  });
}

const AMOUNT_RULES = { decimalCount: 2, maximum: '999999999999.99' };

// Form fields that turn typed text into the decimal strings of the API.
export const amountSchema = createDecimalSchema({ ...AMOUNT_RULES, allowsZero: true });
export const positiveAmountSchema = createDecimalSchema(AMOUNT_RULES);
export const lineQuantitySchema = createDecimalSchema({ decimalCount: 2, maximum: '99999999.99' });
export const taxPercentageSchema = createDecimalSchema({
  decimalCount: 3,
  maximum: '100',
  maximumMessage: 'Enter 100 or less.',
  allowsZero: true,
  emptyValue: '0',
});

function getParseErrorMessage(text: string): string {
  if (text === '') {
    return 'This is required.';
  }
  return /^[-−]/.test(text)
    ? 'This can’t be negative.'
    : `Enter a number, like ${formatDecimalInput('12.5', 2)}.`;
}

function getRuleErrorMessage(value: Big, rules: DecimalRules): string | undefined {
  if (value.eq(0) && !rules.allowsZero) {
    return 'Enter more than 0.';
  }
  if (value.gt(rules.maximum)) {
    return rules.maximumMessage ?? 'This number is too large.';
  }
  return value.round(rules.decimalCount).eq(value)
    ? undefined
    : `Use ${rules.decimalCount} decimals or fewer.`;
}

function getDecimalSeparator(): string {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}

function normalizeCharacters(text: string): string {
  return Array.from(text.normalize('NFKC'), convertDigit)
    .join('')
    .replaceAll('٫', '.')
    .replaceAll('٬', ' ')
    .replace(/[\u200e\u200f\u061c]/g, '');
}

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

function removeSeparators(integer: string): string {
  return integer.replace(/\D/g, '');
}
