// Makes `fetch` close each connection. Loading modules can block the event loop for longer than an
// emulator's keep-alive timeout, and the next request would then be sent on a closed socket. The
// test files of a worker share one connection pool, so every project that uses a stack loads this.
const keepAliveFetch = globalThis.fetch;

globalThis.fetch = (input, init) => {
  const headers = new Headers(init?.headers ?? (input as Request).headers);
  headers.set('Connection', 'close');
  return keepAliveFetch(input, { ...init, headers });
};
