import fc from 'fast-check';
import {
  MAX_AMOUNT_CENTS,
  MAX_QUANTITY,
} from '../../../functions/domain/billing/schemas.js';
import { MAX_ITEMS } from '../../../functions/domain/limits.js';
import {
  computeLineTotal,
  computeTotals,
  formatAmount,
  formatMoney,
  parseAmount,
  parsePercentage,
  parseQuantity,
} from '../../../functions/domain/money.js';

const PROPERTY_OPTIONS = { seed: 20270305, numRuns: 2000 };

const buildLine = (qty, unitPriceCents, taxable = true) => ({
  qty,
  unitPriceCents,
  taxable,
});

const centsArbitrary = fc.integer({ min: 0, max: MAX_AMOUNT_CENTS });

describe('totals', () => {
  test.each([
    [25800, 7.25, 1871],
    [22000, 8.875, 1953],
    [10250, 8.2, 841],
  ])(
    'case M1: %d cents at %d percent is taxed %d cents',
    (cents, rate, expectedTaxCents) => {
      expect(computeTotals([buildLine(1, cents)], rate).taxCents).toBe(
        expectedTaxCents,
      );
    },
  );

  test('case M2: tax rounds once, on the taxable lines only', () => {
    const lines = [
      ...Array(3).fill(buildLine(1, 1255)),
      buildLine(1, 6000, false),
    ];
    expect(computeTotals(lines, 8.25)).toEqual({
      subtotalCents: 9765,
      taxCents: 311,
      totalCents: 10076,
    });
  });

  test('case M3: each line rounds half-up before the sum', () => {
    const lines = [buildLine(1.5, 1645), buildLine(1.5, 1895)];
    expect(lines.map(computeLineTotal)).toEqual([2468, 2843]);
    expect(computeTotals(lines, 0).totalCents).toBe(5311);
  });

  test('the largest allowed document has a safe integer total', () => {
    const lines = Array(MAX_ITEMS.lines).fill(
      buildLine(MAX_QUANTITY, MAX_AMOUNT_CENTS),
    );
    expect(computeTotals(lines, 30).totalCents).toBeLessThan(
      Number.MAX_SAFE_INTEGER,
    );
  });

  test('totals equal a BigInt computation', () => {
    const divideHalfUp = (dividend, divisor) =>
      (dividend + divisor / 2n) / divisor;
    const sumLines = lines =>
      lines.reduce(
        (sum, line) =>
          sum +
          divideHalfUp(
            BigInt(line.qtyThousandths) * BigInt(line.unitPriceCents),
            1000n,
          ),
        0n,
      );
    const lineArbitrary = fc.record({
      qtyThousandths: fc.oneof(
        fc.constantFrom(500, 1500, 2250),
        fc.integer({ min: 1, max: MAX_QUANTITY * 1000 }),
      ),
      unitPriceCents: centsArbitrary,
      taxable: fc.boolean(),
    });
    fc.assert(
      fc.property(
        fc.array(lineArbitrary),
        fc.integer({ min: 0, max: 30000 }),
        (lines, rateThousandths) => {
          const subtotal = sumLines(lines);
          const tax = divideHalfUp(
            sumLines(lines.filter(line => line.taxable)) *
              BigInt(rateThousandths),
            100000n,
          );
          const decimalLines = lines.map(line => ({
            ...line,
            qty: line.qtyThousandths / 1000,
          }));
          expect(computeTotals(decimalLines, rateThousandths / 1000)).toEqual({
            subtotalCents: Number(subtotal),
            taxCents: Number(tax),
            totalCents: Number(subtotal + tax),
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parsing', () => {
  test.each([
    ['$1,250', 125000],
    ['1250.5', 125050],
    [' $ 19.99 ', 1999],
    ['.5', 50],
    ['5.', 500],
    ['0', 0],
    ['1.10', 110],
    ['4.350', 435],
  ])('the amount "%s" is %d cents', (text, expectedCents) => {
    expect(parseAmount(text)).toBe(expectedCents);
  });

  test.each([
    '',
    '$',
    '.',
    '-5',
    '1e3',
    '12,50',
    '0,500',
    '1,2500',
    '1.005',
    '1.2.3',
    '12 50',
    'ten',
    '0x10',
    'Infinity',
  ])('the amount "%s" is refused', text => {
    expect(parseAmount(text)).toBeNull();
  });

  test('a quantity takes at most three decimals', () => {
    expect(['1.125', '1.1255'].map(parseQuantity)).toEqual([1.125, null]);
  });

  test('a rate may end in a percent sign', () => {
    expect(parsePercentage('8.875 %')).toBe(8.875);
  });

  test.each([formatMoney, formatAmount])(
    'parseAmount inverts %p',
    formatCents => {
      fc.assert(
        fc.property(centsArbitrary, cents => {
          expect(parseAmount(formatCents(cents))).toBe(cents);
        }),
        PROPERTY_OPTIONS,
      );
    },
  );

  test('typed text is refused or parsed as the number that it shows', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom(...'0123456789.,$ -e'),
      maxLength: 9,
    });
    fc.assert(
      fc.property(textArbitrary, text => {
        const shownCents = Math.round(Number(text.replace(/[$,]/g, '')) * 100);
        expect([null, shownCents]).toContain(parseAmount(text));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
