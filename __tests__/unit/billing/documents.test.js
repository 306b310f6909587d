import {
  addTotals,
  listTotalRows,
} from '../../../functions/domain/billing/documents.js';
import { changeItemQuantity } from '../../../functions/domain/billing/lines.js';
import {
  lineFormSchema,
  taxRateFormSchema,
} from '../../../functions/domain/billing/schemas.js';

const ITEM = { name: 'Labor', unitPriceCents: 12500, taxable: false };
const LINE_TEXT = { ...ITEM, qty: '1.5', unitPriceCents: '$1,250' };

test('adding a library item again raises its quantity exactly', () => {
  expect(changeItemQuantity([{ ...ITEM, qty: 0.118 }], ITEM, 1)).toEqual([
    { ...ITEM, qty: 1.118 },
  ]);
});

test('a line with an edited price is not merged with its library item', () => {
  const discountedLine = { ...ITEM, qty: 1, unitPriceCents: 10000 };
  expect(changeItemQuantity([discountedLine], ITEM, 1)).toEqual([
    discountedLine,
    { ...ITEM, qty: 1 },
  ]);
});

test('a line whose quantity reaches zero is removed', () => {
  expect(changeItemQuantity([{ ...ITEM, qty: 1 }], ITEM, -1)).toEqual([]);
});

test('the line form casts typed text to stored values', () => {
  expect(lineFormSchema.validateSync(LINE_TEXT)).toEqual({
    ...ITEM,
    qty: 1.5,
    unitPriceCents: 125000,
  });
});

test.each([
  [{ qty: '0' }, 'Enter more than 0'],
  [{ qty: 'two' }, 'Enter a quantity like 2 or 1.5'],
  [{ unitPriceCents: '12,5' }, 'Enter an amount like 1,250.50'],
  [{ unitPriceCents: '1,000,000' }, 'Enter $999,999.99 or less'],
])('the line form refuses %j', (fields, expectedMessage) => {
  expect(() =>
    lineFormSchema.validateSync({ ...LINE_TEXT, ...fields }),
  ).toThrow(expectedMessage);
});

test.each(['30.001', '-1', '8.8755', ''])(
  'the tax rate "%s" is refused',
  taxRatePct => {
    expect(() => taxRateFormSchema.validateSync({ taxRatePct })).toThrow(
      'Enter a rate from 0 to 30',
    );
  },
);

test('a partly paid invoice ends with its balance', () => {
  const invoice = addTotals({
    lines: [{ ...ITEM, qty: 1 }],
    taxRatePct: 0,
    status: 'partially_paid',
    amountPaidCents: 2500,
  });
  expect(listTotalRows(invoice).at(-1)).toMatchObject({
    label: 'Balance due',
    value: '$100.00',
  });
});
