import { createHttpMediaStore } from '@vitrine/client';
import type { MediaStore } from '@vitrine/domain';
import { getServiceUrl, type StackAddress } from '../ports';
import { getFunctionUrl } from '../projectId';

/** Creates the `MediaStore` whose files stay in the memory of the stack's media server. */
export function createDevMediaStore(
  address: StackAddress,
  getIdToken: () => Promise<string | undefined>,
): MediaStore {
  return createHttpMediaStore({
    functionUrl: getFunctionUrl(address, 'media'),
    filesUrl: getServiceUrl(address, 'media'),
    getIdToken,
  });
}
