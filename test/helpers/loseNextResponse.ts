/** Lets the next request to `urlPart` reach the server, and then fails it on the client. */
export function loseNextResponse(urlPart: string): void {
  const sendRequest = globalThis.fetch;
  const spy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await sendRequest(url, options);
    if (!String(url).includes(urlPart)) return response;
    spy.mockRestore();
    throw new TypeError('Network request failed');
  });
}
