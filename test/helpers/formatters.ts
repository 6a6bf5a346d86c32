import { createDateFormatter, createMoneyFormatter, type ValueFormatters } from '@vitrine/domain';

export const testFormatters: ValueFormatters = {
  formatMoney: createMoneyFormatter('en-US', 'USD'),
  formatDate: createDateFormatter('en-US'),
};
