import Big from 'big.js';

const roundToCents = amount => amount.round(0, Big.roundHalfUp).toNumber();

export const computeLineTotal = ({ qty, unitPriceCents }) =>
  roundToCents(Big(qty).times(unitPriceCents));

const sumLines = lines =>
  lines.reduce((sum, line) => sum + computeLineTotal(line), 0);

/** Each line rounds half-up to cents; tax rounds once, on the sum of the taxable lines. */
export const computeTotals = (lines, taxRatePct) => {
  const subtotalCents = sumLines(lines);
  const taxableCents = sumLines(lines.filter(line => line.taxable));
  const taxCents = roundToCents(Big(taxableCents).times(taxRatePct).div(100));
  return { subtotalCents, taxCents, totalCents: subtotalCents + taxCents };
};

/** Returns what is still owed. A draft, void or overpaid invoice owes nothing. */
export const computeBalance = ({ status, totalCents, amountPaidCents }) =>
  ['sent', 'partially_paid'].includes(status)
    ? totalCents - amountPaidCents
    : 0;

/** Returns "$1,250.50" for non-negative `cents`. */
export const formatMoney = cents =>
  `$${Big(cents)
    .div(100)
    .toFixed(2)
    .replace(/\B(?=(\d{3})+\.)/g, ',')}`;
