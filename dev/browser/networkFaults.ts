import type { Page, Route } from '@playwright/test';
import { getServiceUrl } from '../ports';
import { readStackAddress } from '../stack/readStackAddress';

type BackendName = 'auth' | 'firestore' | 'functions' | 'media';

/** Simulates network failures in one page. `pathPart` narrows a fault to matching URL paths. */
export function createNetworkFaults(page: Page) {
  let wasUsed = false;
  const stalledRoutes: Route[] = [];

  async function intercept(name: BackendName, pathPart: string, handle: (route: Route) => unknown) {
    wasUsed = true;
    const origin = getServiceUrl(readStackAddress(), name);
    await page.route((url) => url.origin === origin && url.pathname.includes(pathPart), handle);
  }

  return {
    wasUsed: () => wasUsed,
    /** Disconnects the page and tells it so, as airplane mode does. */
    async goOffline() {
      wasUsed = true;
      await page.context().setOffline(true);
    },
    /** Leaves new requests unanswered. */
    stallRequests: (name: BackendName, pathPart = '') =>
      intercept(name, pathPart, (route) => stalledRoutes.push(route)),
    /** Resets the connection of new requests. */
    dropRequests: (name: BackendName, pathPart = '') =>
      intercept(name, pathPart, (route) => route.abort('connectionreset')),
    /** Answers new requests with an error status. */
    refuseRequests: (name: BackendName, pathPart = '', status = 500) =>
      intercept(name, pathPart, (route) =>
        route.fulfill({ status, json: {}, headers: { 'Access-Control-Allow-Origin': '*' } }),
      ),
    /** Ends every fault and lets stalled requests proceed. */
    async restore() {
      await page.context().setOffline(false);
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      // A stalled request that the page has abandoned can no longer be continued.
      await Promise.allSettled(stalledRoutes.splice(0).map((route) => route.continue()));
    },
  };
}
export type NetworkFaults = ReturnType<typeof createNetworkFaults>;
