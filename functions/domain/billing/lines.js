import Big from 'big.js';

const matchesItem = (line, item) =>
  line.name === item.name &&
  line.unitPriceCents === item.unitPriceCents &&
  line.taxable === item.taxable;

/** Returns the quantity of the library `item` in `lines`. */
export const getItemQuantity = (lines, item) =>
  lines.find(line => matchesItem(line, item))?.qty ?? 0;

/** Returns `lines` with `delta` more of the library `item`. A line that reaches zero is removed. */
export const changeItemQuantity = (lines, item, delta) => {
  const { name, unitPriceCents, taxable } = item;
  const qty = Big(getItemQuantity(lines, item)).plus(delta).toNumber();
  const index = lines.findIndex(line => matchesItem(line, item));
  return setLine(lines, index === -1 ? lines.length : index, {
    name,
    qty,
    unitPriceCents,
    taxable,
  }).filter(line => line.qty > 0);
};

/** Returns `lines` with `line` at `index`, which may be one past the end. */
export const setLine = (lines, index, line) => [
  ...lines.slice(0, index),
  line,
  ...lines.slice(index + 1),
];
