/**
 * Makes `fetch` close each connection. Loading modules can block the event loop for longer than an
 * emulator's keep-alive timeout, and the next request would then be sent on a closed socket.
 */
export function disableKeepAlive(): void {
  const { fetch } = globalThis;
  globalThis.fetch = (input, init) => {
    const headers = new Headers(init?.headers ?? (input as Request).headers);
    headers.set('Connection', 'close');
    return fetch(input, { ...init, headers });
  };
}
