export { callFunction } from '../../dev/seed/callFunction';
export { createTestAccount, type TestAccountOptions } from '../../dev/seed/createTestAccount';
export {
  readDocument,
  seedCatalogDolls,
  seedEntitlements,
  seedItems,
  writeDocuments,
} from '../../dev/seed/seedDocuments';
export type { TestAccount } from '../../dev/seed/testAccount';
