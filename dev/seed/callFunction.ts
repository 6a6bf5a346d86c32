import { getFunctionUrl } from '../projectId';
import { readStackAddress } from '../stack/readStackAddress';
import type { TestAccount } from './testAccount';

/**
 * Calls a callable function as `account`, or as a guest when it is null. A refusal rejects with an
 * error that has the protocol's `status` (such as `INVALID_ARGUMENT`) and `details`.
 */
export async function callFunction(
  account: TestAccount | null,
  functionName: string,
  data: unknown,
): Promise<unknown> {
  const response = await fetch(getFunctionUrl(readStackAddress(), functionName), {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(account && { Authorization: `Bearer ${account.firebaseIdToken}` }),
    },
    body: JSON.stringify({ data }),
  });
  const { result, error } = await response.json();
  if (error) throw Object.assign(new Error(), error);
  return result;
}
