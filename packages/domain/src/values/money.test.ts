import fc from 'fast-check';
import { MAX_MONEY_CENTS } from '../limits';
import { createMoneyFormatter, formatMoneyInput, parseMoney } from './money';

describe('parseMoney', () => {
  test.each([
    ['24,95', ',', 2495],
    ['1.250,00', ',', 125_000],
    ['1.250', ',', 125_000],
    ['1,250.00', '.', 125_000],
    ['1,250', '.', 125_000],
    ['1.250,00', '.', 125_000],
    ['24,95', '.', 2495],
    ['24.9', ',', 2490],
    ['$40', '.', 4000],
    ['US$ 40', '.', 4000],
    ['40 EUR', ',', 4000],
    ['1\u202f250,50 €', ',', 125_050],
    ["CHF 1'250.50", '.', 125_050],
    ['₹1,25,000', '.', 12_500_000],
    ['40,-', ',', 4000],
    ['.5', '.', 50],
    ['0', '.', 0],
    ['99,999,999.99', '.', MAX_MONEY_CENTS],
  ] as const)('reads %j with separator %j as %d cents', (text, separator, expectedCents) => {
    expect(parseMoney(text, separator)).toBe(expectedCents);
  });

  test.each([
    ['abc', '.'],
    ['', '.'],
    ['$', '.'],
    ['-5', '.'],
    ['12.345', '.'],
    ['12,345', ','],
    ['0,123', '.'],
    ['1.250.00', '.'],
    ['40-50', '.'],
    ['40k', '.'],
    ['1e3', '.'],
    ['100000000', '.'],
  ] as const)('rejects %j with separator %j', (text, separator) => {
    expect(parseMoney(text, separator)).toBeNull();
  });

  test('reads back every amount that formatMoneyInput writes', () => {
    const cents = fc.integer({ min: 0, max: MAX_MONEY_CENTS });
    fc.assert(
      fc.property(cents, fc.constantFrom('.', ','), (amount, separator) => {
        expect(parseMoney(formatMoneyInput(amount, separator), separator)).toBe(amount);
      }),
      { seed: 1 },
    );
  });
});

test('createMoneyFormatter shows two decimals for a whole amount', () => {
  expect(createMoneyFormatter('en-US', 'USD')(125_000)).toBe('$1,250.00');
});
