import { createTextSchema } from './textSchema';

test('text at the limit is accepted', () => {
  expect(createTextSchema(4).safeParse('🎀🎀').success).toBe(true);
});

test('the limit counts UTF-16 code units, as the security rules do', () => {
  expect(createTextSchema(4).safeParse('a🎀🎀').error?.issues[0].message).toBe(
    'Use at most 4 characters.',
  );
});
