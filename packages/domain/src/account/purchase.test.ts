import { createAccountToken } from './purchase';

// The stores keep the token with each purchase, so it must be the same in every release.
test("an account's token is a fixed UUID", () => {
  expect(createAccountToken('user-1')).toBe('dca8b424-d62c-58dd-8b08-1ac15faa9d6d');
});
