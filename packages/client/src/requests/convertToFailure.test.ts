import { FirebaseError } from 'firebase/app';
import { convertToFailure } from './convertToFailure';

test.each([
  ['unavailable', 'offline'],
  ['permission-denied', 'rejected'],
  ['resource-exhausted', 'rateLimited'],
])('the Firestore error %s is the failure %s', (code, expectedKind) => {
  expect(convertToFailure(new FirebaseError(code, 'Failed')).kind).toBe(expectedKind);
});

test('a response that breaks off counts as offline', () => {
  expect(convertToFailure(new SyntaxError('Unexpected end of JSON input')).kind).toBe('offline');
});
