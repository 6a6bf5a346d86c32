import type { DeviceLocale } from '@vitrine/client';
import { DEFAULT_CURRENCY_CODE } from '@vitrine/domain';
import countryToCurrency from 'country-to-currency';

const CURRENCY_CODES_BY_REGION: Partial<Record<string, string>> = countryToCurrency;

/** Derives number conventions from a BCP 47 tag; browsers report no currency of their own. */
export function createLocale(languageTag: string): DeviceLocale {
  const { region = '' } = new Intl.Locale(languageTag).maximize();
  return {
    languageTag,
    currencyCode: CURRENCY_CODES_BY_REGION[region] ?? DEFAULT_CURRENCY_CODE,
    decimalSeparator: (1.5).toLocaleString(languageTag).includes(',') ? ',' : '.',
  };
}
