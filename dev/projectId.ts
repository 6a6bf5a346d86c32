import { getServiceUrl, type StackAddress } from './ports';

/** The `demo-` prefix keeps the Firebase CLI and SDKs from contacting a real project. */
export const PROJECT_ID = 'demo-vitrine';

export function getFunctionUrl(address: StackAddress, functionName: string): string {
  return `${getServiceUrl(address, 'functions')}/${PROJECT_ID}/us-central1/${functionName}`;
}
