import { getCurrencySymbol } from './currencySymbol';
import { createMoneyFormatter } from './money';

test.each([
  ['en-US', 'USD', '$'],
  ['de-DE', 'EUR', '€'],
  ['da-DK', 'DKK', 'kr.'],
  ['en-US', 'CAD', 'CA$'],
])('the sign in %s for %s is "%s"', (languageTag, currencyCode, expectedSymbol) => {
  expect(getCurrencySymbol(createMoneyFormatter(languageTag, currencyCode))).toBe(expectedSymbol);
});
