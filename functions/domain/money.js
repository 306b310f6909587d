import Big from 'big.js';
import { sumBy } from './arrays.js';

// Digits with optional thousands separators, then an optional fraction.
const DECIMAL_PATTERN = /^(?=\.?\d)(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/;
const MAX_DECIMAL_PLACES = 3;

const roundToCents = amount => amount.round(0, Big.roundHalfUp).toNumber();

export const computeLineTotal = ({ qty, unitPriceCents }) =>
  roundToCents(Big(qty).times(unitPriceCents));

/** Each line rounds half-up to cents; tax rounds once, on the sum of the taxable lines. */
export const computeTotals = (lines, taxRatePct) => {
  const subtotalCents = sumBy(lines, computeLineTotal);
  const taxableLines = lines.filter(line => line.taxable);
  const taxableCents = sumBy(taxableLines, computeLineTotal);
  const taxCents = roundToCents(Big(taxableCents).times(taxRatePct).div(100));
  return { subtotalCents, taxCents, totalCents: subtotalCents + taxCents };
};

/** Returns what is still owed. A draft, void or overpaid invoice owes nothing. */
export const computeBalance = ({ status, totalCents, amountPaidCents }) =>
  ['sent', 'partially_paid'].includes(status)
    ? totalCents - amountPaidCents
    : 0;

export const computeOverpayment = ({ totalCents, amountPaidCents }) =>
  Math.max(amountPaidCents - totalCents, 0);

/** Returns "1250.50", the text of an amount field. */
export const formatAmount = cents => Big(cents).div(100).toFixed(2);

/** Returns "$1,250.50" for non-negative `cents`. */
export const formatMoney = cents =>
  `$${formatAmount(cents).replace(/\B(?=(\d{3})+\.)/g, ',')}`;

const fitsDecimalPlaces = (value, decimalPlaces) =>
  Big(value).round(decimalPlaces).eq(value);

/** Returns whether `value` has at most the three decimals of a quantity or a tax rate. */
export const hasAllowedPrecision = value =>
  Number.isFinite(value) && fitsDecimalPlaces(value, MAX_DECIMAL_PLACES);

/** Returns a Big, or null when `text` is malformed or would need rounding. */
const parseDecimal = (text, decimalPlaces) => {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText)) {
    return null;
  }
  const value = Big(trimmedText.replace(/,/g, ''));
  return fitsDecimalPlaces(value, decimalPlaces) ? value : null;
};

/** Returns the cents in `text`, such as "$1,250" or "1250.5", or null. */
export const parseAmount = text =>
  parseDecimal(text.replace(/^\s*\$/, ''), 2)
    ?.times(100)
    .toNumber() ?? null;

/** Returns the number in `text`, such as "1.5", or null. */
export const parseQuantity = text =>
  parseDecimal(text, MAX_DECIMAL_PLACES)?.toNumber() ?? null;

/** Returns the percentage in `text`, such as "8.875%", or null. */
export const parsePercentage = text => parseQuantity(text.replace(/%\s*$/, ''));
